paths:
  /conversations:
    get:
      operationId: listConversations
      tags: [Chat]
      summary: List the caller's conversations, latest message first
      parameters:
        - name: unread
          in: query
          description: When true, only conversations with unread messages.
          schema: { type: boolean }
        - name: listingId
          in: query
          schema: { $ref: "#/components/schemas/Id" }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of conversations.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ConversationPage" }
        default: { $ref: "#/components/responses/Error" }

  /conversations/summary:
    get:
      operationId: getInboxSummary
      tags: [Chat]
      summary: Count the caller's conversations that have unread messages
      responses:
        "200":
          description: The count for the Inbox badge.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InboxSummary" }
        default: { $ref: "#/components/responses/Error" }

  /conversations/listings:
    get:
      operationId: listInboxListings
      tags: [Chat]
      summary: List the caller's own listings that have conversations, newest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of the listings by which a provider can filter the inbox.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InboxListingPage" }
        default: { $ref: "#/components/responses/Error" }

  /conversations/thread:
    get:
      operationId: getThread
      tags: [Chat]
      summary: Describe a thread, whether or not its first message has been sent
      description: Takes exactly one parameter. They are the targets that `message.send` accepts.
      parameters:
        - name: conversationId
          in: query
          schema: { $ref: "#/components/schemas/Id" }
        - name: listingId
          in: query
          schema: { $ref: "#/components/schemas/Id" }
        - name: viewingRequestId
          in: query
          schema: { $ref: "#/components/schemas/Id" }
      responses:
        "200":
          description: The thread.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Thread" }
        default: { $ref: "#/components/responses/Error" }

  /conversations/{id}/messages:
    get:
      operationId: listMessages
      tags: [Chat]
      summary: List a conversation's messages, newest first
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of messages.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MessagePage" }
        default: { $ref: "#/components/responses/Error" }

components:
  schemas:
    Message:
      description: Also the payload of the `message.new` socket event.
      type: object
      additionalProperties: false
      required: [id, conversationId, sequence, senderId, clientId, body, sentAt, readAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        conversationId: { $ref: "#/components/schemas/Id" }
        sequence: { $ref: "#/components/schemas/MessageSequence" }
        senderId: { $ref: "#/components/schemas/Id" }
        clientId: { $ref: "#/components/schemas/Id" }
        body:
          description: Null after the sender's account is deleted.
          type: [string, "null"]
        sentAt: { $ref: "#/components/schemas/Instant" }
        readAt:
          anyOf: [{ $ref: "#/components/schemas/Instant" }, { type: "null" }]

    MessageSequence:
      description: A message's position in its conversation. Values are consecutive, from 1.
      type: integer
      minimum: 1
      maximum: 2147483647

    MessagePage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Message" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }

    ChatParty:
      type: object
      additionalProperties: false
      required: [id, firstName]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        firstName:
          description: '"Deleted user" after the account is deleted.'
          type: string

    Conversation:
      type: object
      additionalProperties: false
      required:
        - id
        - listingId
        - seekerId
        - providerId
        - lastMessageAt
        - unreadCount
        - listing
        - otherParty
        - lastMessage
      properties:
        id: { $ref: "#/components/schemas/Id" }
        listingId: { $ref: "#/components/schemas/Id" }
        seekerId: { $ref: "#/components/schemas/Id" }
        providerId: { $ref: "#/components/schemas/Id" }
        lastMessageAt: { $ref: "#/components/schemas/Instant" }
        unreadCount: { type: integer }
        listing: { $ref: "#/components/schemas/ListingReference" }
        otherParty: { $ref: "#/components/schemas/ChatParty" }
        lastMessage: { $ref: "#/components/schemas/Message" }

    ConversationPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Conversation" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }

    InboxSummary:
      type: object
      additionalProperties: false
      required: [unreadConversationCount]
      properties:
        unreadConversationCount:
          description: Counting stops at the maximum.
          type: integer
          maximum: 100

    InboxListingPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ListingReference" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }

    ChatRestriction:
      description: Why the caller cannot send in a thread. `message.error` uses the same codes.
      type: string
      enum: [recipient_deleted, recipient_suspended, user_blocked, listing_unavailable]

    Thread:
      type: object
      additionalProperties: false
      required:
        - conversationId
        - listing
        - otherParty
        - phone
        - viewingRequest
        - restriction
        - blockedByCaller
      properties:
        conversationId:
          description: Null until the first message creates the conversation.
          anyOf: [{ $ref: "#/components/schemas/Id" }, { type: "null" }]
        listing: { $ref: "#/components/schemas/ListingReference" }
        otherParty: { $ref: "#/components/schemas/ChatParty" }
        phone:
          description: The provider's number, for the seeker, when the provider shows it.
          type: [string, "null"]
        viewingRequest:
          anyOf: [{ $ref: "#/components/schemas/ThreadViewingRequest" }, { type: "null" }]
        restriction:
          anyOf: [{ $ref: "#/components/schemas/ChatRestriction" }, { type: "null" }]
        blockedByCaller:
          description: Whether the caller has blocked the other party.
          type: boolean

    ThreadViewingRequest:
      description: The seeker's latest viewing request for the thread's listing.
      type: object
      additionalProperties: false
      required: [id, role, status, slots, chosenSlot, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        role: { $ref: "#/components/schemas/ViewingRole" }
        status: { $ref: "#/components/schemas/ViewingStatus" }
        slots: { type: array, items: { $ref: "#/components/schemas/Instant" } }
        chosenSlot:
          anyOf: [{ $ref: "#/components/schemas/Instant" }, { type: "null" }]
        createdAt: { $ref: "#/components/schemas/Instant" }

    MessageSendPayload:
      description: >-
        The payload of the `message.send` socket event. It has exactly one of `conversationId`,
        `listingId` and `viewingRequestId`.
      type: object
      required: [clientId, body]
      properties:
        clientId: { $ref: "#/components/schemas/Id" }
        conversationId: { $ref: "#/components/schemas/Id" }
        listingId: { $ref: "#/components/schemas/Id" }
        viewingRequestId: { $ref: "#/components/schemas/Id" }
        body:
          description: Length is in Unicode code points. Not blank, and without NUL characters.
          type: string
          minLength: 1
          maxLength: 2000
          pattern: "^(?=\\s*\\S)[^\\u0000]*$"

    MessageAckPayload:
      description: The payload of the `message.ack` socket event, sent after the commit.
      type: object
      additionalProperties: false
      required: [clientId, id, conversationId, sequence, sentAt]
      properties:
        clientId: { $ref: "#/components/schemas/Id" }
        id: { $ref: "#/components/schemas/Id" }
        conversationId: { $ref: "#/components/schemas/Id" }
        sequence: { $ref: "#/components/schemas/MessageSequence" }
        sentAt: { $ref: "#/components/schemas/Instant" }

    ReadPayload:
      description: >-
        The payload of the `read` socket event. It marks the other party's messages as read, up to
        `sequence` when that is given.
      type: object
      required: [conversationId]
      properties:
        conversationId: { $ref: "#/components/schemas/Id" }
        sequence: { $ref: "#/components/schemas/MessageSequence" }

    MessageReadPayload:
      description: The payload of the `message.read` socket event, which both parties receive.
      type: object
      additionalProperties: false
      required: [conversationId, readerId, sequence, readAt]
      properties:
        conversationId: { $ref: "#/components/schemas/Id" }
        readerId: { $ref: "#/components/schemas/Id" }
        sequence: { $ref: "#/components/schemas/MessageSequence" }
        readAt: { $ref: "#/components/schemas/Instant" }
