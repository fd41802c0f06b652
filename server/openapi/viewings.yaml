paths:
  /screening:
    get:
      operationId: getScreeningProfile
      tags: [Screening]
      summary: Get the caller's screening profile and latest background check
      responses:
        "200":
          description: The profile. Its fields are null until they are saved.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ScreeningProfile" }
        default: { $ref: "#/components/responses/Error" }
    put:
      operationId: saveScreeningProfile
      tags: [Screening]
      summary: Replace the caller's screening profile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ScreeningProfileInput" }
      responses:
        "200":
          description: The saved profile
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ScreeningProfile" }
        default: { $ref: "#/components/responses/Error" }

  /checks:
    post:
      operationId: submitBackgroundCheck
      tags: [Screening]
      summary: Submit a document for a moderator's review
      description: Refused with 409 while an earlier check is submitted or has passed.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/BackgroundCheckInput" }
      responses:
        "201":
          description: The submitted check
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BackgroundCheck" }
        default: { $ref: "#/components/responses/Error" }

  /checks/{id}/document:
    get:
      operationId: getCheckDocument
      tags: [Screening]
      summary: Download a check's document, as its owner or a moderator
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The document, as an attachment
          content:
            application/pdf: {}
            image/jpeg: {}
            image/png: {}
        default: { $ref: "#/components/responses/Error" }

  /viewings:
    get:
      operationId: listViewingRequests
      tags: [Viewings]
      summary: List the requests that the caller sent or received
      description: >-
        Open requests come first, soonest first: accepted before pending for a seeker, pending
        before accepted for a provider. Closed requests follow, most recently closed first.
      parameters:
        - name: role
          in: query
          description: Defaults to seeker.
          schema: { $ref: "#/components/schemas/ViewingRole" }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of requests
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/ViewingRequest" }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createViewingRequest
      tags: [Viewings]
      summary: Request a viewing of a verified listing
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ViewingRequestInput" }
      responses:
        "200":
          description: The caller's pending or accepted request for this listing, unchanged
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ViewingRequest" }
        "201":
          description: The new request
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ViewingRequest" }
        default: { $ref: "#/components/responses/Error" }

  /viewings/summary:
    get:
      operationId: getViewingSummary
      tags: [Viewings]
      summary: Count the requests that wait for the caller's answer
      responses:
        "200":
          description: The count
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ViewingSummary" }
        default: { $ref: "#/components/responses/Error" }

  /viewings/overlaps:
    get:
      operationId: findOverlappingSlots
      tags: [Viewings]
      summary: Find the given slots that overlap one of the caller's accepted viewings
      parameters:
        - name: slots
          in: query
          required: true
          explode: false
          allowReserved: true
          schema: { $ref: "#/components/schemas/ViewingSlots" }
      responses:
        "200":
          description: The overlapping slots
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [overlappingSlots]
                properties:
                  overlappingSlots:
                    type: array
                    items: { $ref: "#/components/schemas/Instant" }
        default: { $ref: "#/components/responses/Error" }

  /viewings/{id}:
    get:
      operationId: getViewingRequest
      tags: [Viewings]
      summary: Get a request, as its seeker or provider
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The request
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ViewingRequest" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateViewingRequest
      tags: [Viewings]
      summary: Accept, decline or cancel a request, or change its screening consent
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ViewingRequestUpdate" }
      responses:
        "200":
          description: The updated request
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ViewingRequest" }
        default: { $ref: "#/components/responses/Error" }

  /viewings/{id}/check-request:
    post:
      operationId: requestBackgroundCheck
      tags: [Viewings]
      summary: Ask the seeker of a pending request for a background check, once
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The updated request
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ViewingRequest" }
        default: { $ref: "#/components/responses/Error" }

  /viewings/{id}/rating:
    post:
      operationId: rateViewing
      tags: [Viewings]
      summary: Rate the provider of a completed viewing, once
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ViewingRatingInput" }
      responses:
        "200":
          description: The updated request
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ViewingRequest" }
        default: { $ref: "#/components/responses/Error" }

  /viewings/{id}/calendar:
    get:
      operationId: getViewingCalendarFile
      tags: [Viewings]
      summary: Download an accepted viewing as an iCalendar file
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The event, with the same UID as the mailed invitation
          content:
            text/calendar: {}
        default: { $ref: "#/components/responses/Error" }

components:
  schemas:
    CheckStatus:
      type: string
      enum: [not_started, submitted, passed, failed]

    CheckDocumentType:
      type: string
      description: The format of a document, which is deleted x-retention-days after the decision.
      enum: [application/pdf, image/jpeg, image/png]
      x-retention-days: 30

    BackgroundCheckInput:
      type: object
      additionalProperties: false
      required: [document, consent]
      properties:
        document: { $ref: "#/components/schemas/UploadedFile" }
        consent: { type: string, enum: ["true"] }

    BackgroundCheck:
      type: object
      additionalProperties: false
      required: [id, status, consentAt, reviewedAt, note, documentType]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        status: { $ref: "#/components/schemas/CheckStatus" }
        consentAt: { $ref: "#/components/schemas/Instant" }
        reviewedAt:
          anyOf: [{ $ref: "#/components/schemas/Instant" }, { type: "null" }]
        note:
          type: [string, "null"]
          description: The moderator's reason for a failed check.
        documentType:
          description: Null once the document has been deleted.
          anyOf: [{ $ref: "#/components/schemas/CheckDocumentType" }, { type: "null" }]

    ScreeningProfileInput:
      type: object
      additionalProperties: false
      description: An absent, null or blank field is cleared, which makes the profile incomplete.
      properties:
        companyName: { type: [string, "null"], maxLength: 100 }
        jobTitle: { type: [string, "null"], maxLength: 100 }
        teamSize: { type: [integer, "null"], minimum: 1, maximum: 1000 }
        intendedUse: { type: [string, "null"], maxLength: 500 }
        moveInDate:
          anyOf: [{ $ref: "#/components/schemas/CalendarDate" }, { type: "null" }]
        monthlyBudget: { type: [number, "null"], minimum: 1, maximum: 100000000 }
        referencesCount: { type: [integer, "null"], minimum: 0, maximum: 99 }

    ScreeningProfile:
      type: object
      additionalProperties: false
      required:
        - companyName
        - jobTitle
        - teamSize
        - intendedUse
        - moveInDate
        - monthlyBudget
        - referencesCount
        - checkStatus
        - complete
        - updatedAt
        - check
      properties:
        companyName: { type: [string, "null"] }
        jobTitle: { type: [string, "null"] }
        teamSize: { type: [integer, "null"] }
        intendedUse: { type: [string, "null"] }
        moveInDate:
          anyOf: [{ $ref: "#/components/schemas/CalendarDate" }, { type: "null" }]
        monthlyBudget: { type: [number, "null"] }
        referencesCount: { type: [integer, "null"] }
        checkStatus: { $ref: "#/components/schemas/CheckStatus" }
        complete: { type: boolean }
        updatedAt:
          anyOf: [{ $ref: "#/components/schemas/Instant" }, { type: "null" }]
        check:
          anyOf: [{ $ref: "#/components/schemas/BackgroundCheck" }, { type: "null" }]

    ScreeningSummary:
      type: object
      description: What a provider sees of a seeker's screening profile and background check.
      additionalProperties: false
      required:
        - companyName
        - jobTitle
        - teamSize
        - intendedUse
        - moveInDate
        - monthlyBudget
        - referencesCount
        - checkStatus
      properties:
        companyName: { type: [string, "null"] }
        jobTitle: { type: [string, "null"] }
        teamSize: { type: [integer, "null"] }
        intendedUse: { type: [string, "null"] }
        moveInDate:
          anyOf: [{ $ref: "#/components/schemas/CalendarDate" }, { type: "null" }]
        monthlyBudget: { type: [number, "null"] }
        referencesCount: { type: [integer, "null"] }
        checkStatus: { $ref: "#/components/schemas/CheckStatus" }

    ViewingRole:
      type: string
      enum: [seeker, provider]

    ViewingStatus:
      type: string
      enum: [pending, accepted, declined, cancelled, expired, completed]

    ViewingAction:
      type: string
      enum: [accept, decline, cancel, change_consent, request_check, add_to_calendar, rate, chat]

    ViewingSlots:
      type: array
      description: Distinct start times, from x-min-notice-hours to x-max-advance-days ahead.
      minItems: 1
      maxItems: 3
      x-min-notice-hours: 2
      x-max-advance-days: 60
      x-duration-minutes: 30
      items: { $ref: "#/components/schemas/Instant" }

    ViewingRequestInput:
      type: object
      additionalProperties: false
      required: [listingId, slots, teamSize]
      properties:
        listingId: { $ref: "#/components/schemas/Id" }
        slots: { $ref: "#/components/schemas/ViewingSlots" }
        teamSize: { type: integer, minimum: 1, maximum: 1000 }
        message: { type: string, maxLength: 500, default: "" }
        shareScreening: { type: boolean, default: false }

    ViewingRequestUpdate:
      type: object
      description: >-
        Either status or shareScreening. Accepting needs chosenSlot, declining needs declineReason,
        and a provider's cancellation needs cancelReason.
      additionalProperties: false
      properties:
        status: { type: string, enum: [accepted, declined, cancelled] }
        chosenSlot: { $ref: "#/components/schemas/Instant" }
        declineReason: { type: string, maxLength: 500 }
        cancelReason: { type: string, maxLength: 500 }
        shareScreening: { type: boolean }

    ViewingRatingInput:
      type: object
      additionalProperties: false
      required: [rating]
      properties:
        rating: { type: integer, minimum: 1, maximum: 5 }

    ViewingSummary:
      type: object
      additionalProperties: false
      required: [unansweredCount, nextExpiryAt]
      properties:
        unansweredCount: { type: integer }
        nextExpiryAt:
          description: When the count falls next, if nobody acts.
          anyOf: [{ $ref: "#/components/schemas/Instant" }, { type: "null" }]

    ViewingRequest:
      type: object
      additionalProperties: false
      required:
        - id
        - role
        - status
        - listingId
        - listing
        - seekerId
        - seeker
        - provider
        - slots
        - chosenSlot
        - overlappingSlots
        - teamSize
        - message
        - shareScreening
        - screening
        - checkRequestedAt
        - declineReason
        - cancelReason
        - cancelledBy
        - rating
        - createdAt
        - closesAt
        - allowedActions
      properties:
        id: { $ref: "#/components/schemas/Id" }
        role: { $ref: "#/components/schemas/ViewingRole" }
        status: { $ref: "#/components/schemas/ViewingStatus" }
        listingId: { $ref: "#/components/schemas/Id" }
        listing: { $ref: "#/components/schemas/ListingReference" }
        seekerId: { $ref: "#/components/schemas/Id" }
        seeker:
          type: object
          additionalProperties: false
          required: [id, firstName]
          properties:
            id: { $ref: "#/components/schemas/Id" }
            firstName: { type: string }
        provider:
          type: object
          additionalProperties: false
          required: [id, firstName, phone]
          properties:
            id: { $ref: "#/components/schemas/Id" }
            firstName: { type: string }
            phone:
              type: [string, "null"]
              description: Set while the request is open, if the provider shows a number.
        slots: { $ref: "#/components/schemas/ViewingSlots" }
        chosenSlot:
          anyOf: [{ $ref: "#/components/schemas/Instant" }, { type: "null" }]
        overlappingSlots:
          type: array
          description: The slots of an open request that overlap another accepted viewing of the caller.
          items: { $ref: "#/components/schemas/Instant" }
        teamSize: { type: integer }
        message: { type: string }
        shareScreening: { type: boolean }
        screening:
          description: Set for the provider of an open request whose seeker consents.
          anyOf: [{ $ref: "#/components/schemas/ScreeningSummary" }, { type: "null" }]
        checkRequestedAt:
          anyOf: [{ $ref: "#/components/schemas/Instant" }, { type: "null" }]
        declineReason: { type: [string, "null"] }
        cancelReason: { type: [string, "null"] }
        cancelledBy:
          description: Null unless one of the two parties cancelled.
          anyOf: [{ $ref: "#/components/schemas/ViewingRole" }, { type: "null" }]
        rating: { type: [integer, "null"] }
        createdAt: { $ref: "#/components/schemas/Instant" }
        closesAt:
          description: When a pending request expires, an accepted viewing ends, or a closed request closed.
          $ref: "#/components/schemas/Instant"
        allowedActions:
          type: array
          items: { $ref: "#/components/schemas/ViewingAction" }
