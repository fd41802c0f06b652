paths:
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the caller's notifications, newest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of notifications
          content:
            application/json:
              schema: { $ref: "#/components/schemas/NotificationPage" }
        default: { $ref: "#/components/responses/Error" }
  /notifications/summary:
    get:
      operationId: getNotificationSummary
      tags: [notifications]
      summary: Count the caller's unread notifications, up to 100
      responses:
        "200":
          description: The unread count
          content:
            application/json:
              schema: { $ref: "#/components/schemas/NotificationSummary" }
        default: { $ref: "#/components/responses/Error" }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Mark the given notifications as read, or all of them when ids is absent
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                ids:
                  type: array
                  maxItems: 100
                  items: { $ref: "#/components/schemas/Id" }
      responses:
        "204": { description: The notifications are read }
        default: { $ref: "#/components/responses/Error" }
  /open:
    get:
      operationId: getOpenAppPage
      tags: [pages]
      summary: Get the page that leads from a link in an e-mail into the app
      security: [{}, { memberToken: [] }]
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - name: type
          in: query
          required: true
          schema: { $ref: "#/components/schemas/NotificationTargetType" }
        - name: id
          in: query
          schema: { $ref: "#/components/schemas/Id" }
      responses:
        "200":
          description: The page
          content:
            text/html:
              schema: { type: string }
        default: { $ref: "#/components/responses/Error" }
components:
  schemas:
    NotificationCategory:
      type: string
      description: The listings category also covers background checks.
      enum: [viewings, messages, listings, savedSearches]
    NotificationTargetType:
      type: string
      enum: [listing, myListings, viewingRequest, conversation, screening, savedSearch]
    Notification:
      type: object
      additionalProperties: false
      required: [id, category, title, body, target, createdAt, readAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        category: { $ref: "#/components/schemas/NotificationCategory" }
        title: { type: string }
        body: { type: string }
        target:
          type: object
          description: The screen that the notification opens
          additionalProperties: false
          required: [type, id]
          properties:
            type: { $ref: "#/components/schemas/NotificationTargetType" }
            id: { anyOf: [{ $ref: "#/components/schemas/Id" }, { type: "null" }] }
        createdAt: { $ref: "#/components/schemas/Instant" }
        readAt: { anyOf: [{ $ref: "#/components/schemas/Instant" }, { type: "null" }] }
    NotificationPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Notification" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    NotificationSummary:
      type: object
      additionalProperties: false
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
