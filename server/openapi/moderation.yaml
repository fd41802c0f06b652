paths:
  /moderation/queue:
    get:
      operationId: listModerationQueue
      tags: [Moderation]
      summary: List the items that wait for a decision, oldest first
      description: Leaves out the caller's own listings and checks, and reports about the caller.
      security: [{ moderatorToken: [] }]
      parameters:
        - name: itemType
          in: query
          description: Defaults to listing.
          schema: { $ref: "#/components/schemas/QueueItemType" }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of the queue
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items:
                      anyOf:
                        - $ref: "#/components/schemas/QueuedListing"
                        - $ref: "#/components/schemas/QueuedCheck"
                        - $ref: "#/components/schemas/QueuedReport"
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
        default: { $ref: "#/components/responses/Error" }

  /moderation/counts:
    get:
      operationId: getModerationCounts
      tags: [Moderation]
      summary: Count the items in each of the caller's queues
      security: [{ moderatorToken: [] }]
      responses:
        "200":
          description: The item count per queue
          content:
            application/json:
              schema: { $ref: "#/components/schemas/QueueCounts" }
        default: { $ref: "#/components/responses/Error" }

  /moderation/{id}/verify:
    post:
      operationId: verifyModerationItem
      tags: [Moderation]
      summary: Verify a pending listing, or pass a background check
      description: A stale revision or a decided item gets 409, and the caller's own item gets 403.
      security: [{ moderatorToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                revision: { $ref: "#/components/schemas/ReviewedRevision" }
      responses:
        "200":
          description: The decided item
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DecidedItem" }
        default: { $ref: "#/components/responses/Error" }

  /moderation/{id}/reject:
    post:
      operationId: rejectModerationItem
      tags: [Moderation]
      summary: Reject a pending listing, or fail a background check
      description: A stale revision or a decided item gets 409, and the caller's own item gets 403.
      security: [{ moderatorToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [reason]
              properties:
                revision: { $ref: "#/components/schemas/ReviewedRevision" }
                reason: { $ref: "#/components/schemas/DecisionReason" }
      responses:
        "200":
          description: The decided item
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DecidedItem" }
        default: { $ref: "#/components/responses/Error" }

  /moderation/listings/{id}:
    get:
      operationId: getListingReview
      tags: [Moderation]
      summary: Get a listing with its changes, risk indicators and history
      security: [{ moderatorToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The review
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingReview" }
        default: { $ref: "#/components/responses/Error" }

  /moderation/listings/{id}/takedown:
    post:
      operationId: takeDownListing
      tags: [Moderation]
      summary: Take down a listing that has been verified
      description: Rejects the listing and cancels its open viewings, accepted ones included.
      security: [{ moderatorToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SanctionInput" }
      responses:
        "200":
          description: The rejected listing
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Listing" }
        default: { $ref: "#/components/responses/Error" }

  /moderation/checks/{id}:
    get:
      operationId: getCheckReview
      tags: [Moderation]
      summary: Get a background check with its owner and history
      security: [{ moderatorToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The review
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CheckReview" }
        default: { $ref: "#/components/responses/Error" }

  /moderation/reports/{id}:
    get:
      operationId: getReportReview
      tags: [Moderation]
      summary: Get a report with the reported content and its history
      security: [{ moderatorToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The review
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ReportReview" }
        default: { $ref: "#/components/responses/Error" }

  /moderation/reports/{id}/resolve:
    post:
      operationId: resolveReport
      tags: [Moderation]
      summary: Uphold or dismiss an open report
      security: [{ moderatorToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [status]
              properties:
                status: { type: string, enum: [upheld, dismissed] }
      responses:
        "200":
          description: The resolved report
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Report" }
        default: { $ref: "#/components/responses/Error" }

  /moderation/users/{id}:
    get:
      operationId: getAccountReview
      tags: [Moderation]
      summary: Get an account's standing and history
      security: [{ moderatorToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The review
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AccountReview" }
        default: { $ref: "#/components/responses/Error" }

  /moderation/users/{id}/suspend:
    post:
      operationId: suspendAccount
      tags: [Moderation]
      summary: Suspend a member's account
      description: Revokes its tokens, hides its listings and cancels its open viewings.
      security: [{ moderatorToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SanctionInput" }
      responses:
        "204": { description: The account is suspended }
        default: { $ref: "#/components/responses/Error" }

  /moderation/users/{id}/restore:
    post:
      operationId: restoreAccount
      tags: [Moderation]
      summary: Restore a suspended account
      description: Each listing that the suspension hid returns to its previous status.
      security: [{ moderatorToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204": { description: The account is active }
        default: { $ref: "#/components/responses/Error" }

  /moderation/suspended-users:
    get:
      operationId: listSuspendedAccounts
      tags: [Moderation]
      summary: List suspended accounts, latest suspension first
      security: [{ moderatorToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of suspended accounts
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/SuspendedAccount" }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
        default: { $ref: "#/components/responses/Error" }

components:
  schemas:
    QueueItemType:
      type: string
      enum: [listing, check, report]

    QueueCounts:
      type: object
      additionalProperties: false
      required: [listing, check, report, total]
      properties:
        listing: { type: integer }
        check: { type: integer }
        report: { type: integer }
        total: { type: integer }

    QueuedListing:
      type: object
      additionalProperties: false
      required:
        [itemType, id, submittedAt, revision, title, thumbnailUrl, price, pricePeriod, city, edited]
      properties:
        itemType: { type: string, enum: [listing] }
        id: { $ref: "#/components/schemas/Id" }
        submittedAt: { $ref: "#/components/schemas/Instant" }
        revision: { type: integer }
        title: { type: string }
        thumbnailUrl: { type: [string, "null"] }
        price: { type: number }
        pricePeriod: { $ref: "#/components/schemas/PricePeriod" }
        city: { type: string }
        edited: { type: boolean, description: Whether an earlier version has been verified. }

    QueuedCheck:
      type: object
      additionalProperties: false
      required: [itemType, id, submittedAt, displayName, documentType]
      properties:
        itemType: { type: string, enum: [check] }
        id: { $ref: "#/components/schemas/Id" }
        submittedAt: { $ref: "#/components/schemas/Instant" }
        displayName: { type: string }
        documentType: { $ref: "#/components/schemas/CheckDocumentType" }

    QueuedReport:
      type: object
      additionalProperties: false
      required: [itemType, id, submittedAt, targetType, targetId, reason, displayName]
      properties:
        itemType: { type: string, enum: [report] }
        id: { $ref: "#/components/schemas/Id" }
        submittedAt: { $ref: "#/components/schemas/Instant" }
        targetType: { $ref: "#/components/schemas/ReportTargetType" }
        targetId: { $ref: "#/components/schemas/Id" }
        reason: { $ref: "#/components/schemas/ReportReason" }
        displayName: { type: string, description: The name of the reported user. }

    QueuePosition:
      type: object
      additionalProperties: false
      required: [position, itemCount, nextItemId]
      properties:
        position:
          type: [integer, "null"]
          description: Starts at 1. Null when the item is not in the caller's queue.
        itemCount: { type: integer }
        nextItemId:
          description: The following item, or else the oldest other item.
          anyOf: [{ $ref: "#/components/schemas/Id" }, { type: "null" }]

    ReviewedRevision:
      type: integer
      description: The listing revision that the moderator saw. Required for a listing.
      minimum: 0

    DecisionReason:
      type: string
      description: Shown to the owner of the item.
      minLength: 1
      maxLength: 500

    SanctionInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: "#/components/schemas/DecisionReason" }

    DecidedItem:
      anyOf:
        - $ref: "#/components/schemas/Listing"
        - $ref: "#/components/schemas/BackgroundCheck"

    ModerationAction:
      type: string
      enum: [verify, reject, take_down, resolve, suspend, restore]

    ModerationActions:
      type: array
      items: { $ref: "#/components/schemas/ModerationAction" }

    AuditAction:
      type: string
      enum:
        - listing_verified
        - listing_rejected
        - listing_taken_down
        - check_passed
        - check_failed
        - document_opened
        - report_upheld
        - report_dismissed
        - account_suspended
        - account_restored

    AuditEvent:
      type: object
      additionalProperties: false
      required: [id, action, itemId, actorId, actorName, revision, reason, createdAt]
      properties:
        id: { type: string }
        action: { $ref: "#/components/schemas/AuditAction" }
        itemId: { $ref: "#/components/schemas/Id" }
        actorId: { $ref: "#/components/schemas/Id" }
        actorName: { type: string, description: The actor's current name. The log stores the id. }
        revision: { type: [integer, "null"] }
        reason: { type: [string, "null"] }
        createdAt: { $ref: "#/components/schemas/Instant" }

    AuditEvents:
      type: array
      description: Newest first.
      items: { $ref: "#/components/schemas/AuditEvent" }

    AccountStanding:
      type: object
      additionalProperties: false
      required:
        - id
        - displayName
        - status
        - createdAt
        - emailConfirmed
        - verifiedListingCount
        - openReportCount
        - upheldReportCount
      properties:
        id: { $ref: "#/components/schemas/Id" }
        displayName: { type: string }
        status: { type: string, enum: [active, suspended, deleted] }
        createdAt: { $ref: "#/components/schemas/Instant" }
        emailConfirmed: { type: boolean }
        verifiedListingCount: { type: integer }
        openReportCount: { type: integer }
        upheldReportCount: { type: integer }

    SuspendedAccount:
      type: object
      additionalProperties: false
      required: [id, displayName, suspendedAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        displayName: { type: string }
        suspendedAt: { $ref: "#/components/schemas/Instant" }

    ListingChanges:
      type: object
      description: The difference from the last verified version.
      additionalProperties: false
      required: [previousValues, addedPhotos, removedPhotos, photosReordered]
      properties:
        previousValues:
          description: The last verified value of each changed field.
          $ref: "#/components/schemas/ListingInput"
        addedPhotos: { type: array, items: { $ref: "#/components/schemas/ListingPhoto" } }
        removedPhotos: { type: array, items: { $ref: "#/components/schemas/ListingPhoto" } }
        photosReordered: { type: boolean }

    PriceIndicator:
      type: object
      description: The price beside comparable verified listings of other providers in the city.
      additionalProperties: false
      required: [flagged, unit, unitPrice, medianUnitPrice, comparableCount]
      properties:
        flagged: { type: boolean }
        unit: { type: string, enum: [person, sqm] }
        unitPrice: { type: number }
        medianUnitPrice:
          type: [number, "null"]
          description: Null when there are too few comparable listings.
        comparableCount: { type: integer }

    PhotoIndicator:
      type: object
      description: The listing's photos that are also on a listing of another account.
      additionalProperties: false
      required: [flagged, matches]
      properties:
        flagged: { type: boolean }
        matches:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [photo, otherPhoto, otherListing]
            properties:
              photo: { $ref: "#/components/schemas/ListingPhoto" }
              otherPhoto: { $ref: "#/components/schemas/ListingPhoto" }
              otherListing:
                type: object
                additionalProperties: false
                required: [id, title, city, createdAt]
                properties:
                  id: { $ref: "#/components/schemas/Id" }
                  title: { type: [string, "null"] }
                  city: { type: [string, "null"] }
                  createdAt: { $ref: "#/components/schemas/Instant" }

    PinIndicator:
      type: object
      additionalProperties: false
      required: [flagged, distanceKm]
      properties:
        flagged: { type: boolean }
        distanceKm: { type: number, description: From the centroid of the postal code. }

    RejectionIndicator:
      type: object
      description: Earlier rejections and takedowns of the provider's listings.
      additionalProperties: false
      required: [flagged, rejectionCount, latestRejections]
      properties:
        flagged: { type: boolean }
        rejectionCount: { type: integer }
        latestRejections: { $ref: "#/components/schemas/AuditEvents" }

    RiskIndicators:
      type: object
      description: Evidence for the moderator. An indicator is null when the listing lacks its input.
      additionalProperties: false
      required: [price, photos, pin, rejections]
      properties:
        price: { anyOf: [{ $ref: "#/components/schemas/PriceIndicator" }, { type: "null" }] }
        photos: { $ref: "#/components/schemas/PhotoIndicator" }
        pin: { anyOf: [{ $ref: "#/components/schemas/PinIndicator" }, { type: "null" }] }
        rejections: { $ref: "#/components/schemas/RejectionIndicator" }

    ListingReview:
      type: object
      additionalProperties: false
      required: [listing, account, changes, riskIndicators, history, queue, allowedActions]
      properties:
        listing: { $ref: "#/components/schemas/Listing" }
        account: { $ref: "#/components/schemas/AccountStanding" }
        changes: { anyOf: [{ $ref: "#/components/schemas/ListingChanges" }, { type: "null" }] }
        riskIndicators: { $ref: "#/components/schemas/RiskIndicators" }
        history: { $ref: "#/components/schemas/AuditEvents" }
        queue: { $ref: "#/components/schemas/QueuePosition" }
        allowedActions: { $ref: "#/components/schemas/ModerationActions" }

    CheckReview:
      type: object
      additionalProperties: false
      required: [check, account, failedCheckCount, history, queue, allowedActions]
      properties:
        check: { $ref: "#/components/schemas/BackgroundCheck" }
        account: { $ref: "#/components/schemas/AccountStanding" }
        failedCheckCount: { type: integer, description: The owner's other checks that failed. }
        history: { $ref: "#/components/schemas/AuditEvents" }
        queue: { $ref: "#/components/schemas/QueuePosition" }
        allowedActions: { $ref: "#/components/schemas/ModerationActions" }

    ReportedMessage:
      type: object
      additionalProperties: false
      required: [id, senderId, body, sentAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        senderId: { $ref: "#/components/schemas/Id" }
        body: { type: [string, "null"], description: Null after the sender's account is deleted. }
        sentAt: { $ref: "#/components/schemas/Instant" }

    ReportReview:
      type: object
      additionalProperties: false
      required: [report, reporterName, account, listing, messages, history, queue, allowedActions]
      properties:
        report: { $ref: "#/components/schemas/Report" }
        reporterName: { type: string }
        account: { $ref: "#/components/schemas/AccountStanding" }
        listing: { anyOf: [{ $ref: "#/components/schemas/ListingReference" }, { type: "null" }] }
        messages:
          type: array
          description: >-
            A reported message between at most two earlier and two later ones, oldest first. Empty
            for other targets and once the report is resolved.
          items: { $ref: "#/components/schemas/ReportedMessage" }
        history: { $ref: "#/components/schemas/AuditEvents" }
        queue: { $ref: "#/components/schemas/QueuePosition" }
        allowedActions: { $ref: "#/components/schemas/ModerationActions" }

    AccountReview:
      type: object
      additionalProperties: false
      required: [account, history, allowedActions]
      properties:
        account: { $ref: "#/components/schemas/AccountStanding" }
        history: { $ref: "#/components/schemas/AuditEvents" }
        allowedActions: { $ref: "#/components/schemas/ModerationActions" }
