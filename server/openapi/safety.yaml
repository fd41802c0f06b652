paths:
  /reports:
    post:
      operationId: createReport
      tags: [Safety]
      summary: Report a listing, user or message to the moderators
      description: A second report on the same target replaces the reason of the caller's open one.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ReportInput" }
      responses:
        "201":
          description: The open report
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Report" }
        default: { $ref: "#/components/responses/Error" }

  /blocked-users:
    get:
      operationId: listBlockedUsers
      tags: [Safety]
      summary: List the users whom the caller has blocked, newest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of blocked users
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/BlockedUser" }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
        default: { $ref: "#/components/responses/Error" }

  /blocked-users/{userId}:
    parameters:
      - name: userId
        in: path
        required: true
        schema: { $ref: "#/components/schemas/Id" }
    put:
      operationId: blockUser
      tags: [Safety]
      summary: Block a user
      description: Stops messages and requests in both directions and cancels the pair's open viewings.
      responses:
        "204": { description: The user is blocked }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: unblockUser
      tags: [Safety]
      summary: Remove the caller's block of a user
      responses:
        "204": { description: The caller no longer blocks the user }
        default: { $ref: "#/components/responses/Error" }

components:
  schemas:
    ReportTargetType:
      type: string
      enum: [listing, user, message]

    ReportReason:
      type: string
      enum: [scam, spam, abuse, inaccurate, other]

    ReportStatus:
      type: string
      enum: [open, upheld, dismissed]

    ReportInput:
      type: object
      additionalProperties: false
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: "#/components/schemas/ReportTargetType" }
        targetId: { $ref: "#/components/schemas/Id" }
        reason: { $ref: "#/components/schemas/ReportReason" }
        details: { type: string, maxLength: 1000 }

    Report:
      type: object
      additionalProperties: false
      required: [id, targetType, targetId, reason, details, status, createdAt, resolvedAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        targetType: { $ref: "#/components/schemas/ReportTargetType" }
        targetId: { $ref: "#/components/schemas/Id" }
        reason: { $ref: "#/components/schemas/ReportReason" }
        details: { type: [string, "null"] }
        status: { $ref: "#/components/schemas/ReportStatus" }
        createdAt: { $ref: "#/components/schemas/Instant" }
        resolvedAt:
          anyOf: [{ $ref: "#/components/schemas/Instant" }, { type: "null" }]

    BlockedUser:
      type: object
      additionalProperties: false
      required: [id, firstName, blockedAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        firstName: { type: string }
        blockedAt: { $ref: "#/components/schemas/Instant" }
