paths:
  /listings/{id}:
    get:
      operationId: getListing
      tags: [Listings]
      summary: Get a listing
      description: A listing that is not verified is visible to its provider and to moderators only.
      security: [{}, { memberToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The listing
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Listing" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateListing
      tags: [Listings]
      summary: Edit one of the caller's listings
      description: >-
        An absent field is left unchanged, and null clears it. A change to the title, description,
        price, address or photos returns a verified listing to pending.
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: dryRun
          in: query
          description: Returns the listing as the edit would leave it, and stores nothing.
          schema: { type: boolean, default: false }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ListingInput" }
      responses:
        "200":
          description: The edited listing
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Listing" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteListing
      tags: [Listings]
      summary: Delete one of the caller's drafts
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204": { description: The draft is deleted }
        default: { $ref: "#/components/responses/Error" }

  /listings/{id}/photos:
    post:
      operationId: uploadListingPhoto
      tags: [Listings]
      summary: Add a photo to one of the caller's listings
      description: To reorder or remove photos, edit the listing's photoIds.
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
        - name: detached
          in: query
          description: >-
            Stores the photo and leaves the listing unchanged until an edit names the photo in
            photoIds. A photo that no edit names is deleted after 30 days.
          schema: { type: boolean, default: false }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/ListingPhotoUpload" }
      responses:
        "201":
          description: The re-encoded photo
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingPhoto" }
        default: { $ref: "#/components/responses/Error" }

  /listings/{id}/submit:
    post:
      operationId: submitListing
      tags: [Listings]
      summary: Send a draft, rejected or archived listing to review
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The pending listing
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Listing" }
        default: { $ref: "#/components/responses/Error" }

  /listings/{id}/archive:
    post:
      operationId: archiveListing
      tags: [Listings]
      summary: Archive a listing and cancel its pending viewing requests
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
                cancelAcceptedViewings: { type: boolean, default: false }
      responses:
        "200":
          description: The archived listing
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Listing" }
        default: { $ref: "#/components/responses/Error" }

  /listings/{id}/duplicate:
    post:
      operationId: duplicateListing
      tags: [Listings]
      summary: Copy a listing and its photos to a new draft, without its externalId
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "201":
          description: The new draft
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Listing" }
        default: { $ref: "#/components/responses/Error" }

  /account/listings:
    get:
      operationId: listOwnListings
      tags: [Listings]
      summary: List the caller's listings with their statistics, newest first
      parameters:
        - name: q
          in: query
          allowReserved: true
          schema: { $ref: "#/components/schemas/OwnListingSearchText" }
        - name: status
          in: query
          schema: { $ref: "#/components/schemas/ListingStatus" }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of listings
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/Listing" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
        default: { $ref: "#/components/responses/Error" }

  /account/listings/counts:
    get:
      operationId: countOwnListings
      tags: [Listings]
      summary: Count the caller's listings by status
      parameters:
        - name: q
          in: query
          allowReserved: true
          schema: { $ref: "#/components/schemas/OwnListingSearchText" }
      responses:
        "200":
          description: The number of listings in each status
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingStatusCounts" }
        default: { $ref: "#/components/responses/Error" }

  /account/listings/selection:
    get:
      operationId: selectOwnListings
      tags: [Listings]
      summary: List the ids of the caller's newest matching listings, as many as one batch takes
      parameters:
        - name: q
          in: query
          allowReserved: true
          schema: { $ref: "#/components/schemas/OwnListingSearchText" }
        - name: status
          in: query
          schema: { $ref: "#/components/schemas/ListingStatus" }
      responses:
        "200":
          description: The matching listings
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      additionalProperties: false
                      required: [id, status, allowedActions]
                      properties:
                        id: { $ref: "#/components/schemas/Id" }
                        status: { $ref: "#/components/schemas/ListingStatus" }
                        allowedActions:
                          type: array
                          items: { $ref: "#/components/schemas/ListingAction" }
        default: { $ref: "#/components/responses/Error" }

  /account/listings/submit:
    post:
      operationId: submitListingBatch
      tags: [Listings]
      summary: Send several of the caller's listings to review
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ListingBatch" }
      responses:
        "200":
          description: The outcome for each listing
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingBatchResult" }
        default: { $ref: "#/components/responses/Error" }

  /account/listings/archive-preview:
    post:
      operationId: previewListingArchive
      tags: [Listings]
      summary: Count the open viewing requests on some of the caller's listings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ListingBatch" }
      responses:
        "200":
          description: What archiving these listings affects
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [pendingRequestCount, acceptedViewingCount]
                properties:
                  pendingRequestCount: { type: integer }
                  acceptedViewingCount: { type: integer }
        default: { $ref: "#/components/responses/Error" }

  /account/listings/archive:
    post:
      operationId: archiveListingBatch
      tags: [Listings]
      summary: Archive several of the caller's listings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [listingIds]
              properties:
                listingIds: { $ref: "#/components/schemas/ListingBatchIds" }
                cancelAcceptedViewings: { type: boolean, default: false }
      responses:
        "200":
          description: The outcome for each listing
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingBatchResult" }
        default: { $ref: "#/components/responses/Error" }

  /account/listings/photos:
    post:
      operationId: replaceListingBatchPhotos
      tags: [Listings]
      summary: Give several of the caller's listings the same photos
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [listingIds, photoIds]
              properties:
                listingIds: { $ref: "#/components/schemas/ListingBatchIds" }
                photoIds: { $ref: "#/components/schemas/ListingPhotoIds" }
      responses:
        "200":
          description: The outcome for each listing
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingBatchResult" }
        default: { $ref: "#/components/responses/Error" }

components:
  schemas:
    ListingInput:
      type: object
      description: >-
        A draft may be incomplete. The x-min-length-on-submit limits, and the fields that review
        requires, apply on submit and to edits of a pending or verified listing.
      additionalProperties: false
      properties:
        type: { anyOf: [{ $ref: "#/components/schemas/ListingType" }, { type: "null" }] }
        title: { type: [string, "null"], maxLength: 80, x-min-length-on-submit: 5 }
        description: { type: [string, "null"], maxLength: 3000, x-min-length-on-submit: 30 }
        address: { type: [string, "null"], maxLength: 200 }
        postalCode: { type: [string, "null"], maxLength: 20 }
        district:
          type: [string, "null"]
          maxLength: 80
          description: Defaults to the postal place name.
        lat:
          type: [number, "null"]
          minimum: -90
          maximum: 90
          x-warning-distance-km: 50
          description: >-
            With lng, defaults to the postal code's centroid. A pin farther from the centroid than
            x-warning-distance-km is accepted, and the editor warns about it.
        lng: { type: [number, "null"], minimum: -180, maximum: 180 }
        price: { type: [number, "null"], minimum: 0.01, maximum: 99999999 }
        pricePeriod: { $ref: "#/components/schemas/PricePeriod" }
        deposit: { type: [number, "null"], minimum: 0, maximum: 99999999 }
        minimumTermMonths: { type: [integer, "null"], minimum: 1, maximum: 120 }
        sizeSqm: { type: [number, "null"], minimum: 1, maximum: 100000 }
        capacity: { type: [integer, "null"], minimum: 1, maximum: 1000 }
        furnished: { type: boolean }
        amenities:
          type: array
          uniqueItems: true
          items: { $ref: "#/components/schemas/Amenity" }
        availableFrom:
          anyOf: [{ $ref: "#/components/schemas/CalendarDate" }, { type: "null" }]
          description: Defaults to the day of submission.
        externalId:
          type: [string, "null"]
          maxLength: 64
          description: The provider's own unit code, unique among the provider's listings.
        photoIds: { $ref: "#/components/schemas/ListingPhotoIds" }

    ListingPhotoIds:
      type: array
      description: All photos of a listing, cover first. Photos of the caller's other listings are copied.
      uniqueItems: true
      maxItems: 15
      items: { $ref: "#/components/schemas/Id" }

    ListingPhotoUpload:
      type: object
      description: A JPEG, PNG or WebP image.
      x-max-pixels: 100000000
      x-stored-side-pixels: 1600
      additionalProperties: false
      required: [photo]
      properties:
        photo: { $ref: "#/components/schemas/UploadedFile" }

    ListingPhoto:
      type: object
      additionalProperties: false
      required: [id, url, thumbnailUrl]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        url: { type: string, description: A path on this server. }
        thumbnailUrl: { type: string, description: A path on this server. }

    PerPersonListingType:
      type: string
      description: The listing types whose price is per person, not for the whole space.
      enum: [desk, desk_sublet, coworking]

    ListingAction:
      type: string
      description: >-
        The first six are the provider's; relist uses the submit operation. A guest receives the
        seeker's actions, which need sign-in first.
      enum:
        [
          edit,
          submit,
          relist,
          archive,
          duplicate,
          delete,
          save,
          request_viewing,
          chat,
          call,
          report,
        ]

    ListingProvider:
      type: object
      additionalProperties: false
      required: [id, firstName, ratingCount, ratingAverage, phone]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        firstName: { type: string }
        ratingCount: { type: integer }
        ratingAverage: { type: [number, "null"] }
        phone:
          type: [string, "null"]
          description: Null for a guest, and when the provider does not show a phone number.

    Listing:
      type: object
      description: Only a draft, rejected or archived listing can lack a field that review requires.
      additionalProperties: false
      required:
        - id
        - providerId
        - status
        - revision
        - type
        - title
        - description
        - address
        - postalCode
        - district
        - city
        - lat
        - lng
        - timeZone
        - price
        - pricePeriod
        - deposit
        - minimumTermMonths
        - sizeSqm
        - capacity
        - furnished
        - amenities
        - availableFrom
        - photos
        - createdAt
        - verifiedAt
        - provider
        - allowedActions
        - openViewingRequest
        - conversationId
      properties:
        id: { $ref: "#/components/schemas/Id" }
        providerId: { $ref: "#/components/schemas/Id" }
        status: { $ref: "#/components/schemas/ListingStatus" }
        revision: { type: integer }
        type: { anyOf: [{ $ref: "#/components/schemas/ListingType" }, { type: "null" }] }
        title: { type: [string, "null"] }
        description: { type: [string, "null"] }
        address: { type: [string, "null"] }
        postalCode: { type: [string, "null"] }
        district: { type: [string, "null"] }
        city: { type: [string, "null"] }
        lat: { type: [number, "null"] }
        lng: { type: [number, "null"] }
        timeZone: { type: [string, "null"] }
        price: { type: [number, "null"] }
        pricePeriod: { $ref: "#/components/schemas/PricePeriod" }
        deposit: { type: [number, "null"] }
        minimumTermMonths: { type: [integer, "null"] }
        sizeSqm: { type: [number, "null"] }
        capacity: { type: [integer, "null"] }
        furnished: { type: boolean }
        amenities: { type: array, items: { $ref: "#/components/schemas/Amenity" } }
        availableFrom: { anyOf: [{ $ref: "#/components/schemas/CalendarDate" }, { type: "null" }] }
        photos: { type: array, items: { $ref: "#/components/schemas/ListingPhoto" } }
        createdAt: { $ref: "#/components/schemas/Instant" }
        verifiedAt:
          anyOf: [{ $ref: "#/components/schemas/Instant" }, { type: "null" }]
        provider: { $ref: "#/components/schemas/ListingProvider" }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/ListingAction" } }
        openViewingRequest:
          type: [object, "null"]
          description: The caller's pending or accepted request on this listing.
          additionalProperties: false
          required: [id, status]
          properties:
            id: { $ref: "#/components/schemas/Id" }
            status: { type: string, enum: [pending, accepted] }
        conversationId:
          anyOf: [{ $ref: "#/components/schemas/Id" }, { type: "null" }]
          description: The caller's conversation about this listing, as a seeker.
        externalId: { type: [string, "null"], description: For the provider and moderators. }
        rejectReason: { type: [string, "null"], description: For the provider and moderators. }
        submittedAt:
          anyOf: [{ $ref: "#/components/schemas/Instant" }, { type: "null" }]
          description: For the provider and moderators.
        submitErrors:
          type: object
          description: For the provider and moderators. The field errors that a submit would get.
          additionalProperties: { type: string }
        statistics:
          type: object
          description: In the list of the caller's own listings.
          additionalProperties: false
          required: [saveCount, chatCount, requestCount]
          properties:
            saveCount: { type: integer }
            chatCount: { type: integer }
            requestCount: { type: integer }

    ListingAvailability:
      type: string
      enum: [available, updating, unavailable]

    ListingReference:
      type: object
      description: A listing as it was last verified, for Saved, chats and viewings.
      additionalProperties: false
      required:
        - id
        - type
        - title
        - thumbnailUrl
        - price
        - pricePeriod
        - district
        - city
        - address
        - timeZone
        - availability
      properties:
        id: { $ref: "#/components/schemas/Id" }
        type: { $ref: "#/components/schemas/ListingType" }
        title: { type: string }
        thumbnailUrl:
          type: [string, "null"]
          description: Null after the provider's account is deleted.
        price: { type: number }
        pricePeriod: { $ref: "#/components/schemas/PricePeriod" }
        district: { type: string }
        city: { type: string }
        address: { type: string }
        timeZone: { type: string }
        availability: { $ref: "#/components/schemas/ListingAvailability" }

    OwnListingSearchText:
      type: string
      description: Words to find in the title, address, district, city, postal code or externalId.
      maxLength: 100

    ListingStatusCounts:
      type: object
      additionalProperties: false
      required: [draft, pending, verified, rejected, archived]
      properties:
        draft: { type: integer }
        pending: { type: integer }
        verified: { type: integer }
        rejected: { type: integer }
        archived: { type: integer }

    ListingBatchIds:
      type: array
      uniqueItems: true
      minItems: 1
      maxItems: 1000
      items: { $ref: "#/components/schemas/Id" }

    ListingBatch:
      type: object
      additionalProperties: false
      required: [listingIds]
      properties:
        listingIds: { $ref: "#/components/schemas/ListingBatchIds" }

    ListingBatchResult:
      type: object
      description: A listing that fails does not stop the others.
      additionalProperties: false
      required: [succeededIds, failures]
      properties:
        succeededIds: { type: array, items: { $ref: "#/components/schemas/Id" } }
        failures:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [listingId, code]
            properties:
              listingId: { $ref: "#/components/schemas/Id" }
              code: { type: string }
              fields: { type: object, additionalProperties: { type: string } }
