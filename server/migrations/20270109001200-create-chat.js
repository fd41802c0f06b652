module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE conversations (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        listing_id uuid NOT NULL REFERENCES listings (id),
        seeker_id uuid NOT NULL REFERENCES profiles (id),
        provider_id uuid NOT NULL REFERENCES profiles (id),
        last_sequence integer NOT NULL DEFAULT 0,
        last_message_at timestamptz NOT NULL,
        UNIQUE (listing_id, seeker_id),
        CHECK (seeker_id <> provider_id)
      );

      -- One row per conversation per party. listing_id and last_message_at are copied from the
      -- conversation, so that every inbox page is a range scan of one index.
      CREATE TABLE inbox_entries (
        conversation_id uuid NOT NULL REFERENCES conversations (id),
        user_id uuid NOT NULL REFERENCES profiles (id),
        listing_id uuid NOT NULL,
        last_message_at timestamptz NOT NULL,
        unread_count integer NOT NULL DEFAULT 0 CHECK (unread_count >= 0),
        reminder_due_at timestamptz,
        PRIMARY KEY (conversation_id, user_id)
      );
      CREATE INDEX inbox_entries_user_index
        ON inbox_entries (user_id, last_message_at, conversation_id);
      CREATE INDEX inbox_entries_listing_index
        ON inbox_entries (listing_id, user_id, last_message_at, conversation_id);
      CREATE INDEX inbox_entries_unread_index
        ON inbox_entries (user_id, last_message_at, conversation_id) WHERE unread_count > 0;
      CREATE INDEX inbox_entries_reminder_index
        ON inbox_entries (reminder_due_at) WHERE reminder_due_at IS NOT NULL;

      -- sequence counts 1, 2, 3 ... within a conversation. body is null after the sender's
      -- account is deleted.
      CREATE TABLE messages (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        conversation_id uuid NOT NULL REFERENCES conversations (id),
        sequence integer NOT NULL,
        sender_id uuid NOT NULL REFERENCES profiles (id),
        client_id uuid NOT NULL,
        body text,
        sent_at timestamptz NOT NULL,
        read_at timestamptz,
        UNIQUE (conversation_id, sequence),
        CONSTRAINT messages_client_id_key UNIQUE (sender_id, client_id)
      );
      CREATE INDEX messages_unread_index
        ON messages (conversation_id, sender_id, sequence) WHERE read_at IS NULL;
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query("DROP TABLE messages, inbox_entries, conversations");
  },
};
