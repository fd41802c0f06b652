openapi: 3.1.0
info:
  title: Floorlark API
  version: 1.0.0
  description: >
    The contract between the Floorlark app and its server. The server validates requests and
    enforces access from this file, and the app's types and form limits are generated from it.

security:
  - memberToken: []

paths:
  /health:
    get:
      operationId: getHealth
      tags: [System]
      summary: Check that the database answers
      security: [{}, { memberToken: [] }]
      responses:
        "200":
          description: The database answers
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: "#/components/responses/Error" }

  /market:
    get:
      operationId: getMarket
      tags: [System]
      summary: Get the deployment's country, currency, locale and support address
      security: [{}, { memberToken: [] }]
      responses:
        "200":
          description: The market settings
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Market" }
        default: { $ref: "#/components/responses/Error" }

  /auth/signup:
    post:
      operationId: signUp
      tags: [Auth]
      summary: Create an account with a password, and mail a confirmation code
      description: An address that already has an account gets 409 `email_taken`.
      security: [{}, { memberToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SignUpInput" }
      responses:
        "201":
          description: The new account's session
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }

  /auth/login:
    post:
      operationId: signInWithPassword
      tags: [Auth]
      summary: Sign in with a password
      description: >-
        An unknown address and a wrong password both get 401 `invalid_credentials`. A suspended
        account gets 403 `account_suspended`.
      security: [{}, { memberToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordSignInInput" }
      responses:
        "200":
          description: A new session
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }

  /auth/code/request:
    post:
      operationId: requestCode
      tags: [Auth]
      summary: Mail a one-time code, which replaces any earlier code for the address
      description: >-
        The answer is the same for known and unknown addresses. An SMTP failure gets 503
        `mail_unavailable`.
      security: [{}, { memberToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/EmailInput" }
      responses:
        "204": { description: The code was sent }
        default: { $ref: "#/components/responses/Error" }

  /auth/code/verify:
    post:
      operationId: signInWithCode
      tags: [Auth]
      summary: Sign in with a one-time code, which also confirms the address
      description: >-
        An unknown address gets a new account whose `displayName` is null. A refused code gets 400
        with `fields.code` set to `code_incorrect` or `code_expired`.
      security: [{}, { memberToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeSignInInput" }
      responses:
        "200":
          description: A new session
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }

  /auth/password/reset:
    post:
      operationId: resetPassword
      tags: [Auth]
      summary: Sign in with a one-time code, set a new password and revoke all other tokens
      security: [{}, { memberToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordResetInput" }
      responses:
        "200":
          description: A new session
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }

  /auth/logout:
    post:
      operationId: signOut
      tags: [Auth]
      summary: Revoke the caller's token
      responses:
        "204": { description: The token was revoked }
        default: { $ref: "#/components/responses/Error" }

  /auth/logout-others:
    post:
      operationId: signOutOtherDevices
      tags: [Auth]
      summary: Revoke every token of the account except the caller's
      responses:
        "204": { description: The other tokens were revoked }
        default: { $ref: "#/components/responses/Error" }

  /account:
    get:
      operationId: getAccount
      tags: [Account]
      summary: Get the caller's profile
      responses:
        "200":
          description: The profile
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Profile" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateAccount
      tags: [Account]
      summary: Change the caller's name, phone or settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ProfileUpdate" }
      responses:
        "200":
          description: The updated profile
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Profile" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteAccount
      tags: [Account]
      summary: Delete the caller's account and erase its personal data
      responses:
        "204": { description: The account was deleted }
        default: { $ref: "#/components/responses/Error" }

  /account/email:
    put:
      operationId: correctEmail
      tags: [Account]
      summary: Replace an unconfirmed address, and mail a confirmation code to the new one
      description: >-
        A confirmed address gets 409 `email_already_confirmed`, and an address of another account
        gets 409 `email_taken`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/EmailInput" }
      responses:
        "200":
          description: The updated profile
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Profile" }
        default: { $ref: "#/components/responses/Error" }

  /account/email/confirm:
    post:
      operationId: confirmEmail
      tags: [Account]
      summary: Confirm the caller's address with a one-time code
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/EmailConfirmationInput" }
      responses:
        "200":
          description: The updated profile
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Profile" }
        default: { $ref: "#/components/responses/Error" }

  /account/password:
    put:
      operationId: changePassword
      tags: [Account]
      summary: Set or change the caller's password, and revoke all other tokens
      description: >-
        `currentPassword` is required when the account has a password. A wrong one gets 400 with
        `fields.currentPassword` set to `password_incorrect`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordChangeInput" }
      responses:
        "200":
          description: The updated profile
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Profile" }
        default: { $ref: "#/components/responses/Error" }

  /places:
    get:
      operationId: searchPlaces
      tags: [Places]
      summary: Suggest cities, districts and postal codes for typed text
      description: >-
        Ignores case, accents, spacing and punctuation, treats "St." as "Saint", knows aliases such
        as "NYC", and accepts ZIP+4 and a trailing state. Ranks by population.
      security: [{}, { memberToken: [] }]
      parameters:
        - name: q
          in: query
          allowEmptyValue: true
          required: true
          allowReserved: true
          schema: { $ref: "#/components/schemas/PlaceQuery" }
      responses:
        "200":
          description: The best matches, best first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                additionalProperties: false
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/Place" } }
        default: { $ref: "#/components/responses/Error" }

  /cities:
    get:
      operationId: listCities
      tags: [Places]
      summary: List cities for the city picker, those with listings first
      security: [{}, { memberToken: [] }]
      parameters:
        - name: q
          in: query
          allowEmptyValue: true
          allowReserved: true
          description: Matched like the text of GET /places.
          schema: { $ref: "#/components/schemas/PlaceQuery" }
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Cities by listing count, then by population.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                additionalProperties: false
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/City" } }
        default: { $ref: "#/components/responses/Error" }

  /listings:
    get:
      operationId: searchListings
      tags: [Search]
      summary: Search verified listings
      description: A listing must match every filter that is sent.
      security: [{}, { memberToken: [] }]
      parameters:
        - $ref: "#/components/parameters/CityFilter"
        - $ref: "#/components/parameters/KeywordsFilter"
        - $ref: "#/components/parameters/TypesFilter"
        - $ref: "#/components/parameters/AmenitiesFilter"
        - $ref: "#/components/parameters/PriceMinFilter"
        - $ref: "#/components/parameters/PriceMaxFilter"
        - $ref: "#/components/parameters/PricePeriodFilter"
        - $ref: "#/components/parameters/SizeMinFilter"
        - $ref: "#/components/parameters/SizeMaxFilter"
        - $ref: "#/components/parameters/CapacityMinFilter"
        - $ref: "#/components/parameters/FurnishedFilter"
        - $ref: "#/components/parameters/AvailableByFilter"
        - $ref: "#/components/parameters/CenterLatFilter"
        - $ref: "#/components/parameters/CenterLngFilter"
        - $ref: "#/components/parameters/RadiusKmFilter"
        - $ref: "#/components/parameters/BoundsFilter"
        - name: sort
          in: query
          description: Defaults to distance when a center is set, and otherwise to newest.
          schema: { $ref: "#/components/schemas/ListingSort" }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of matches.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                additionalProperties: false
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/ListingCard" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createListing
      tags: [Listings]
      summary: Create a draft
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ListingInput" }
      responses:
        "201":
          description: The new draft.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Listing" }
        default: { $ref: "#/components/responses/Error" }

  /listings/map:
    get:
      operationId: getListingMap
      tags: [Search]
      summary: Get the matches inside the map bounds as pins and clusters
      security: [{}, { memberToken: [] }]
      parameters:
        - $ref: "#/components/parameters/CityFilter"
        - $ref: "#/components/parameters/KeywordsFilter"
        - $ref: "#/components/parameters/TypesFilter"
        - $ref: "#/components/parameters/AmenitiesFilter"
        - $ref: "#/components/parameters/PriceMinFilter"
        - $ref: "#/components/parameters/PriceMaxFilter"
        - $ref: "#/components/parameters/PricePeriodFilter"
        - $ref: "#/components/parameters/SizeMinFilter"
        - $ref: "#/components/parameters/SizeMaxFilter"
        - $ref: "#/components/parameters/CapacityMinFilter"
        - $ref: "#/components/parameters/FurnishedFilter"
        - $ref: "#/components/parameters/AvailableByFilter"
        - $ref: "#/components/parameters/CenterLatFilter"
        - $ref: "#/components/parameters/CenterLngFilter"
        - $ref: "#/components/parameters/RadiusKmFilter"
        - name: bounds
          in: query
          required: true
          style: form
          explode: false
          allowReserved: true
          schema: { $ref: "#/components/schemas/SearchFilter/properties/bounds" }
        - name: sort
          in: query
          description: Ignored, so that a client can send the query of GET /listings unchanged.
          schema: { $ref: "#/components/schemas/ListingSort" }
      responses:
        "200":
          description: Every match, either as a pin or inside one cluster.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ListingMap" }
        default: { $ref: "#/components/responses/Error" }

  /listings/summary:
    get:
      operationId: getSearchSummary
      tags: [Search]
      summary: Count the matches of a search
      security: [{}, { memberToken: [] }]
      parameters:
        - $ref: "#/components/parameters/CityFilter"
        - $ref: "#/components/parameters/KeywordsFilter"
        - $ref: "#/components/parameters/TypesFilter"
        - $ref: "#/components/parameters/AmenitiesFilter"
        - $ref: "#/components/parameters/PriceMinFilter"
        - $ref: "#/components/parameters/PriceMaxFilter"
        - $ref: "#/components/parameters/PricePeriodFilter"
        - $ref: "#/components/parameters/SizeMinFilter"
        - $ref: "#/components/parameters/SizeMaxFilter"
        - $ref: "#/components/parameters/CapacityMinFilter"
        - $ref: "#/components/parameters/FurnishedFilter"
        - $ref: "#/components/parameters/AvailableByFilter"
        - $ref: "#/components/parameters/CenterLatFilter"
        - $ref: "#/components/parameters/CenterLngFilter"
        - $ref: "#/components/parameters/RadiusKmFilter"
        - $ref: "#/components/parameters/BoundsFilter"
        - name: includeHistogram
          in: query
          schema: { type: boolean, default: false }
        - name: sort
          in: query
          description: Ignored, so that a client can send the query of GET /listings unchanged.
          schema: { $ref: "#/components/schemas/ListingSort" }
      responses:
        "200":
          description: The count, with the price histogram on request.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SearchSummary" }
        default: { $ref: "#/components/responses/Error" }

  /share/{id}:
    get:
      operationId: getSharePage
      tags: [Search]
      summary: Render the public web page of a verified listing
      security: [{}, { memberToken: [] }]
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The page, with Open Graph tags and the link floorlark://listings/{id}.
          content:
            text/html:
              schema: { type: string }
        "404":
          description: A page that says the space is not available.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: "#/components/responses/Error" }

  /listings/import:
    post:
      operationId: importListings
      tags: [Listings]
      summary: Create and update the caller's listings from a CSV or XLSX file
      description: >-
        New listings are drafts. Rows with errors are skipped, and the others are stored in one
        transaction. Repeating an import changes nothing.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
        - name: dryRun
          in: query
          description: Returns what the import would do, and stores nothing.
          schema: { type: boolean, default: false }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/ImportUpload" }
      responses:
        "200":
          description: The outcome of each row
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ImportResult" }
        default: { $ref: "#/components/responses/Error" }

  /account/listings/export:
    get:
      operationId: exportListings
      tags: [Listings]
      summary: Get the caller's listings as CSV, with the columns that the import reads
      responses:
        "200":
          description: The CSV file
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: "#/components/responses/Error" }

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
          allowEmptyValue: true
          allowReserved: true
          schema: { $ref: "#/components/schemas/OwnListingSearchText" }
        - name: status
          in: query
          schema: { $ref: "#/components/schemas/ListingStatus" }
        - name: hasPhotos
          in: query
          description: When true, leaves out the listings that have no photo.
          schema: { type: boolean }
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
          allowEmptyValue: true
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
          allowEmptyValue: true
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

  /favourites:
    get:
      operationId: listFavourites
      tags: [Saved]
      summary: List the caller's saved listings, most recently saved first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of saved listings.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                additionalProperties: false
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/Favourite" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
        default: { $ref: "#/components/responses/Error" }

  /favourites/ids:
    get:
      operationId: listFavouriteIds
      tags: [Saved]
      summary: Get the ids of all of the caller's saved listings
      responses:
        "200":
          description: The ids, from which the app draws the heart on every card.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FavouriteIds" }
        default: { $ref: "#/components/responses/Error" }

  /favourites/{listingId}:
    parameters:
      - { name: listingId, in: path, required: true, schema: { $ref: "#/components/schemas/Id" } }
    put:
      operationId: addFavourite
      tags: [Saved]
      summary: Save a verified listing
      description: Answers 409 too_many_favourites at the limit of FavouriteIds.
      responses:
        "204": { description: "Saved, now or earlier." }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateFavourite
      tags: [Saved]
      summary: Set or clear the private note on a saved listing
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/FavouriteUpdate" }
      responses:
        "200":
          description: The saved listing.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Favourite" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: removeFavourite
      tags: [Saved]
      summary: Remove a saved listing and its note
      responses:
        "204": { description: "Removed, or never saved." }
        default: { $ref: "#/components/responses/Error" }

  /saved-searches:
    get:
      operationId: listSavedSearches
      tags: [Saved]
      summary: List all of the caller's saved searches, newest first
      responses:
        "200":
          description: The saved searches.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SavedSearchList" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createSavedSearch
      tags: [Saved]
      summary: Save a search and get alerts for its new matches
      description: Answers 409 too_many_saved_searches at the limit of SavedSearchList.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SavedSearchInput" }
      responses:
        "200":
          description: The caller's existing saved search with the same filter.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SavedSearch" }
        "201":
          description: The new saved search.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SavedSearch" }
        default: { $ref: "#/components/responses/Error" }

  /saved-searches/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    patch:
      operationId: updateSavedSearch
      tags: [Saved]
      summary: Rename, mute or unmute a saved search
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SavedSearchUpdate" }
      responses:
        "200":
          description: The saved search.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SavedSearch" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteSavedSearch
      tags: [Saved]
      summary: Delete a saved search
      responses:
        "204": { description: Deleted. }
        default: { $ref: "#/components/responses/Error" }

  /saved-searches/{id}/open:
    post:
      operationId: openSavedSearch
      tags: [Saved]
      summary: Record that the caller opened a saved search, which resets newMatchCount
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The saved search.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SavedSearch" }
        default: { $ref: "#/components/responses/Error" }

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

  /notifications:
    get:
      operationId: listNotifications
      tags: [Notifications]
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
      tags: [Notifications]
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
      tags: [Notifications]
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
      tags: [Pages]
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

  /terms:
    get:
      operationId: getTermsPage
      tags: [Pages]
      summary: Get the terms of use
      security: [{}, { memberToken: [] }]
      x-eov-allow-unknown-query-parameters: true
      responses:
        "200": { $ref: "#/components/responses/HtmlPage" }
        default: { $ref: "#/components/responses/Error" }

  /privacy:
    get:
      operationId: getPrivacyPage
      tags: [Pages]
      summary: Get the privacy policy
      security: [{}, { memberToken: [] }]
      x-eov-allow-unknown-query-parameters: true
      responses:
        "200": { $ref: "#/components/responses/HtmlPage" }
        default: { $ref: "#/components/responses/Error" }

  /delete-account:
    get:
      operationId: getDeletionPage
      tags: [Pages]
      summary: Get the form that deletes an account without the app
      security: [{}, { memberToken: [] }]
      x-eov-allow-unknown-query-parameters: true
      responses:
        "200": { $ref: "#/components/responses/HtmlPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: requestDeletionCode
      tags: [Pages]
      summary: Mail a one-time code, and get the form that takes it
      security: [{}, { memberToken: [] }]
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string }
      responses:
        "200": { $ref: "#/components/responses/HtmlPage" }
        default: { $ref: "#/components/responses/FormError" }

  /delete-account/confirm:
    post:
      operationId: deleteAccountWithCode
      tags: [Pages]
      summary: Delete the account of an address, given its one-time code
      security: [{}, { memberToken: [] }]
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string }
                code: { type: string }
      responses:
        "200": { $ref: "#/components/responses/HtmlPage" }
        default: { $ref: "#/components/responses/FormError" }

  /unsubscribe:
    get:
      operationId: getUnsubscribePage
      tags: [Pages]
      summary: Get the page behind the unsubscribe link of a notification mail
      security: [{}, { memberToken: [] }]
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - $ref: "#/components/parameters/UnsubscribeToken"
        - $ref: "#/components/parameters/UnsubscribeCategory"
      responses:
        "200": { $ref: "#/components/responses/HtmlPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: unsubscribeFromCategory
      tags: [Pages]
      summary: Switch off mail of one category, from the page or by RFC 8058 one-click
      security: [{}, { memberToken: [] }]
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - $ref: "#/components/parameters/UnsubscribeToken"
        - $ref: "#/components/parameters/UnsubscribeCategory"
      responses:
        "200": { $ref: "#/components/responses/HtmlPage" }
        default: { $ref: "#/components/responses/FormError" }

components:
  securitySchemes:
    memberToken:
      type: http
      scheme: bearer
      description: The token of any account
    moderatorToken:
      type: http
      scheme: bearer
      description: The token of an account with the moderator role

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: "#/components/schemas/Id" }
    Cursor:
      name: cursor
      in: query
      allowEmptyValue: true
      description: The nextCursor of the previous page
      schema: { type: string, maxLength: 512 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated key returns what the first request created. Keys last 24 hours.
      schema: { type: string, minLength: 1, maxLength: 128 }
    CityFilter:
      name: city
      in: query
      allowReserved: true
      schema: { $ref: "#/components/schemas/SearchFilter/properties/city" }
    KeywordsFilter:
      name: q
      in: query
      allowEmptyValue: true
      allowReserved: true
      schema: { $ref: "#/components/schemas/SearchFilter/properties/q" }
    TypesFilter:
      name: types
      in: query
      style: form
      explode: false
      allowReserved: true
      schema: { $ref: "#/components/schemas/SearchFilter/properties/types" }
    AmenitiesFilter:
      name: amenities
      in: query
      style: form
      explode: false
      allowReserved: true
      schema: { $ref: "#/components/schemas/SearchFilter/properties/amenities" }
    PriceMinFilter:
      name: priceMin
      in: query
      schema: { $ref: "#/components/schemas/SearchFilter/properties/priceMin" }
    PriceMaxFilter:
      name: priceMax
      in: query
      schema: { $ref: "#/components/schemas/SearchFilter/properties/priceMax" }
    PricePeriodFilter:
      name: pricePeriod
      in: query
      schema: { $ref: "#/components/schemas/SearchFilter/properties/pricePeriod" }
    SizeMinFilter:
      name: sizeMin
      in: query
      schema: { $ref: "#/components/schemas/SearchFilter/properties/sizeMin" }
    SizeMaxFilter:
      name: sizeMax
      in: query
      schema: { $ref: "#/components/schemas/SearchFilter/properties/sizeMax" }
    CapacityMinFilter:
      name: capacityMin
      in: query
      schema: { $ref: "#/components/schemas/SearchFilter/properties/capacityMin" }
    FurnishedFilter:
      name: furnished
      in: query
      schema: { $ref: "#/components/schemas/SearchFilter/properties/furnished" }
    AvailableByFilter:
      name: availableBy
      in: query
      schema: { $ref: "#/components/schemas/SearchFilter/properties/availableBy" }
    CenterLatFilter:
      name: centerLat
      in: query
      schema: { $ref: "#/components/schemas/SearchFilter/properties/centerLat" }
    CenterLngFilter:
      name: centerLng
      in: query
      schema: { $ref: "#/components/schemas/SearchFilter/properties/centerLng" }
    RadiusKmFilter:
      name: radiusKm
      in: query
      schema: { $ref: "#/components/schemas/SearchFilter/properties/radiusKm" }
    BoundsFilter:
      name: bounds
      in: query
      style: form
      explode: false
      allowReserved: true
      schema: { $ref: "#/components/schemas/SearchFilter/properties/bounds" }
    UnsubscribeToken:
      name: token
      in: query
      required: true
      schema: { $ref: "#/components/schemas/Id" }
    UnsubscribeCategory:
      name: category
      in: query
      required: true
      schema: { $ref: "#/components/schemas/NotificationCategory" }

  responses:
    Error:
      description: An error
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    HtmlPage:
      description: The page
      content:
        text/html:
          schema: { type: string }
    FormError:
      description: A page for a failure that the user can act on, and JSON for any other
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
        text/html:
          schema: { type: string }

  schemas:
    Id:
      type: string
      description: A UUID. The uuid format alone also accepts a URN, which PostgreSQL rejects.
      format: uuid
      maxLength: 36

    Instant:
      type: string
      format: date-time

    CalendarDate:
      type: string
      format: date
      pattern: "^[12]"

    NextCursor:
      type: [string, "null"]
      description: Null on the last page

    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        fields:
          type: object
          description: An error code for each invalid field
          additionalProperties: { type: string }

    Market:
      type: object
      additionalProperties: false
      required: [countryCode, currency, locale, supportEmail]
      properties:
        countryCode: { type: string }
        currency: { type: string }
        locale: { type: string }
        supportEmail: { type: string }

    UploadedFile:
      type: string
      format: binary
      x-max-bytes: 10485760

    ListingType:
      type: string
      enum: [private_office, team_office, desk, desk_sublet, coworking, studio, other]

    PricePeriod:
      type: string
      enum: [hour, day, month]

    ListingStatus:
      type: string
      enum: [draft, pending, verified, rejected, archived]

    Amenity:
      type: string
      enum:
        - wifi
        - pet_friendly
        - meeting_rooms
        - phone_booths
        - kitchen
        - coffee
        - printing
        - reception
        - mail_handling
        - access_24_7
        - air_conditioning
        - natural_light
        - parking
        - bike_storage
        - showers
        - wheelchair_accessible
        - outdoor_space
        - cleaning

    EmailAddress:
      description: The server trims it and converts it to lower case.
      type: string
      maxLength: 254
      pattern: '^\s*[\w.!#$%&''*+/=?^`{|}~-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+\s*$'

    NewPassword:
      description: bcrypt reads 72 bytes, so `maxLength` also bounds the length in UTF-8 bytes.
      type: string
      minLength: 8
      maxLength: 72

    DisplayName:
      type: string
      minLength: 1
      maxLength: 80

    OneTimeCode:
      type: string
      pattern: "^[0-9]+$"
      minLength: 6
      maxLength: 6
      x-lifetime-minutes: 10

    ProfileRole:
      type: string
      enum: [member, moderator]

    Units:
      type: string
      enum: [metric, imperial]

    NotificationSettings:
      description: Whether each category of notification is also sent by e-mail.
      type: object
      additionalProperties: false
      properties:
        viewings: { type: boolean }
        messages: { type: boolean }
        listings: { type: boolean, description: Decisions on listings and background checks }
        savedSearches: { type: boolean }

    Profile:
      type: object
      additionalProperties: false
      required:
        - id
        - email
        - emailConfirmed
        - hasPassword
        - displayName
        - phone
        - formattedPhone
        - showPhone
        - role
        - units
        - notificationSettings
        - createdAt
      properties:
        id: { $ref: "#/components/schemas/Id" }
        email: { type: string }
        emailConfirmed: { type: boolean }
        hasPassword: { type: boolean }
        displayName:
          description: Null after a first sign-in by code, until the user enters a name.
          type: [string, "null"]
        phone: { type: [string, "null"], description: E.164 }
        formattedPhone:
          description: National format for a number of the market's country, else international.
          type: [string, "null"]
        showPhone: { type: boolean }
        role: { $ref: "#/components/schemas/ProfileRole" }
        units: { $ref: "#/components/schemas/Units" }
        notificationSettings: { $ref: "#/components/schemas/NotificationSettings" }
        createdAt: { $ref: "#/components/schemas/Instant" }

    ProfileUpdate:
      type: object
      additionalProperties: false
      properties:
        displayName: { $ref: "#/components/schemas/DisplayName" }
        phone:
          description: As a person types it. Null or blank removes the number.
          type: [string, "null"]
          maxLength: 32
        showPhone: { type: boolean }
        units: { $ref: "#/components/schemas/Units" }
        notificationSettings: { $ref: "#/components/schemas/NotificationSettings" }

    Session:
      type: object
      additionalProperties: false
      required: [token, profile]
      properties:
        token: { type: string }
        profile: { $ref: "#/components/schemas/Profile" }
        credentialsRevoked:
          description: >-
            True when a caller without the account's token confirmed its address. The earlier
            password, tokens, screening profile and check documents were erased.
          type: boolean

    SignUpInput:
      type: object
      additionalProperties: false
      required: [email, password, displayName]
      properties:
        email: { $ref: "#/components/schemas/EmailAddress" }
        password: { $ref: "#/components/schemas/NewPassword" }
        displayName: { $ref: "#/components/schemas/DisplayName" }

    PasswordSignInInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: "#/components/schemas/EmailAddress" }
        password: { type: string, minLength: 1 }

    EmailInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/EmailAddress" }

    CodeSignInInput:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: "#/components/schemas/EmailAddress" }
        code: { $ref: "#/components/schemas/OneTimeCode" }

    PasswordResetInput:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { $ref: "#/components/schemas/EmailAddress" }
        code: { $ref: "#/components/schemas/OneTimeCode" }
        password: { $ref: "#/components/schemas/NewPassword" }

    EmailConfirmationInput:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: "#/components/schemas/OneTimeCode" }

    PasswordChangeInput:
      type: object
      additionalProperties: false
      required: [newPassword]
      properties:
        currentPassword: { type: string, minLength: 1 }
        newPassword: { $ref: "#/components/schemas/NewPassword" }

    PlaceQuery: { type: string, maxLength: 100 }

    PlaceKind: { type: string, enum: [city, district, postal_code] }

    Place:
      type: object
      required: [kind, label, city, placeName, postalCode, lat, lng]
      additionalProperties: false
      properties:
        kind: { $ref: "#/components/schemas/PlaceKind" }
        label:
          type: string
          description: Unique within a response.
          examples: ["Portland, ME", "Brooklyn, New York, NY", "11201 Brooklyn, NY"]
        city: { type: string, examples: ["New York, NY"] }
        placeName:
          type: string
          description: The postal place name, which is a listing's default district.
        postalCode:
          type: string
          description: For a city or a district, the postal code nearest to its center.
        lat: { type: number }
        lng: { type: number }

    City:
      type: object
      required: [city, lat, lng, listingCount]
      additionalProperties: false
      properties:
        city: { type: string, examples: ["Portland, ME"] }
        lat: { type: number }
        lng: { type: number }
        listingCount: { type: integer }

    ListingSort:
      type: string
      description: >-
        price lists monthly prices first, then daily, then hourly, each from low to high. size is
        largest first. distance needs a center.
      enum: [newest, price, size, distance]

    SearchFilter:
      type: object
      additionalProperties: false
      properties:
        city: { type: string, minLength: 1, maxLength: 200, examples: ["Portland, ME"] }
        q:
          type: string
          description: Words in the title, description, district or address. The last is a prefix.
          maxLength: 100
        types: { type: array, maxItems: 20, items: { $ref: "#/components/schemas/ListingType" } }
        amenities:
          type: array
          description: A listing must have all of them.
          maxItems: 40
          items: { $ref: "#/components/schemas/Amenity" }
        priceMin: { type: number, minimum: 0, maximum: 10000000000 }
        priceMax: { type: number, minimum: 0, maximum: 10000000000 }
        pricePeriod: { $ref: "#/components/schemas/PricePeriod" }
        sizeMin: { type: number, minimum: 0, maximum: 1000000 }
        sizeMax: { type: number, minimum: 0, maximum: 1000000 }
        capacityMin: { type: integer, minimum: 1, maximum: 1000 }
        furnished: { type: boolean }
        availableBy: { $ref: "#/components/schemas/CalendarDate" }
        centerLat: { type: number, minimum: -90, maximum: 90 }
        centerLng: { type: number, minimum: -180, maximum: 180 }
        radiusKm:
          type: number
          description: Great-circle distance from the center. A center alone gets the maximum.
          minimum: 1
          maximum: 50
        bounds:
          type: array
          description: >-
            West, south, east and north, edges included. West exceeds east only across the
            antimeridian, where west is positive and east negative.
          minItems: 4
          maxItems: 4
          items: { type: number, minimum: -180, maximum: 180 }

    ListingCard:
      type: object
      required:
        - id
        - type
        - title
        - thumbnailUrl
        - price
        - pricePeriod
        - priceBasis
        - pricePerPerson
        - sizeSqm
        - capacity
        - district
        - city
        - lat
        - lng
        - isNew
      additionalProperties: false
      properties:
        id: { $ref: "#/components/schemas/Id" }
        type: { $ref: "#/components/schemas/ListingType" }
        title: { type: string }
        thumbnailUrl: { type: [string, "null"] }
        price: { type: number }
        pricePeriod: { $ref: "#/components/schemas/PricePeriod" }
        priceBasis: { type: string, enum: [per_person, whole_space] }
        pricePerPerson: { type: number }
        sizeSqm: { type: number }
        capacity: { type: integer }
        district: { type: [string, "null"] }
        city: { type: string }
        lat: { type: number }
        lng: { type: number }
        isNew: { type: boolean, description: First verified in the last 24 hours. }
        distanceKm: { type: number, description: Present when the search has a center. }

    MapPin:
      type: object
      required: [id, lat, lng, price, pricePeriod]
      additionalProperties: false
      properties:
        id: { $ref: "#/components/schemas/Id" }
        lat: { type: number }
        lng: { type: number }
        price: { type: number }
        pricePeriod: { $ref: "#/components/schemas/PricePeriod" }

    MapCluster:
      type: object
      required: [lat, lng, listingCount, bounds]
      additionalProperties: false
      properties:
        lat: { type: number }
        lng: { type: number }
        listingCount: { type: integer }
        bounds: { $ref: "#/components/schemas/ListingExtent" }

    ListingExtent:
      type: array
      description: >-
        West, south, east and north of a box around some listings. Sent as the bounds filter, it
        lists them. It is the smallest such box, and so a point when they share one coordinate,
        except that a cluster of a wide, unfiltered map can be rounded outward to a quarter of a
        degree.
      minItems: 4
      maxItems: 4
      items: { type: number }

    ListingMap:
      type: object
      required: [pins, clusters]
      additionalProperties: false
      properties:
        pins:
          type: array
          description: All matches if they fit, and otherwise those that are alone in a grid cell.
          maxItems: 300
          items: { $ref: "#/components/schemas/MapPin" }
        clusters: { type: array, items: { $ref: "#/components/schemas/MapCluster" } }

    PriceHistogram:
      type: object
      description: The prices of one period in the search, ignoring its own price bounds.
      required: [pricePeriod, buckets]
      additionalProperties: false
      properties:
        pricePeriod: { $ref: "#/components/schemas/PricePeriod" }
        buckets:
          type: array
          description: Buckets of equal width from zero, or none when no listing has the period.
          maxItems: 24
          items:
            type: object
            required: [priceMin, priceMax, listingCount]
            additionalProperties: false
            properties:
              priceMin: { type: number }
              priceMax: { type: [number, "null"], description: Exclusive; null in the last bucket. }
              listingCount: { type: integer }

    RelaxedFilter:
      type: string
      description: area is the city, center or bounds, and amenity is one of the amenities.
      enum: [area, q, types, price, size, capacityMin, furnished, availableBy, amenity]

    Relaxation:
      type: object
      required: [filter, amenity, listingCount]
      additionalProperties: false
      properties:
        filter: { $ref: "#/components/schemas/RelaxedFilter" }
        amenity: { anyOf: [{ $ref: "#/components/schemas/Amenity" }, { type: "null" }] }
        listingCount: { type: integer }

    SearchSummary:
      type: object
      required: [listingCount, bounds, isAreaEmpty, relaxations]
      additionalProperties: false
      properties:
        listingCount: { type: integer }
        bounds: { anyOf: [{ $ref: "#/components/schemas/ListingExtent" }, { type: "null" }] }
        isAreaEmpty:
          type: boolean
          description: The area has no listings at all, whatever the other filters.
        relaxations:
          type: array
          description: With no matches, the single filters whose removal gives some, most first.
          items: { $ref: "#/components/schemas/Relaxation" }
        priceHistogram: { $ref: "#/components/schemas/PriceHistogram" }

    ImportUpload:
      type: object
      additionalProperties: false
      required: [file]
      x-max-bytes: 5242880
      x-max-expanded-bytes: 26214400
      x-max-rows: 1000
      properties:
        file: { type: string, format: binary }

    ImportResult:
      type: object
      additionalProperties: false
      required: [rows, ignoredColumns, ignoredSheets]
      properties:
        rows: { type: array, items: { $ref: "#/components/schemas/ImportRow" } }
        ignoredColumns: { type: array, items: { type: string } }
        ignoredSheets: { type: array, items: { type: string } }

    ImportRow:
      type: object
      additionalProperties: false
      required: [rowNumber, action, listing, changedFields, leavesBrowse, errors]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet program numbers it }
        action: { type: string, enum: [create, update, unchanged, error] }
        listing:
          type: object
          description: >-
            The ListingInput fields as the row leaves them, with city and timeZone. id is null until
            the listing is stored.
          required: [id]
          properties:
            id: { anyOf: [{ $ref: "#/components/schemas/Id" }, { type: "null" }] }
            submitErrors:
              type: object
              description: The field errors that a submit would get after the import.
              additionalProperties: { type: string }
            hasDistantPin:
              type: boolean
              description: Whether the row puts the pin beyond x-warning-distance-km of its postal code.
        changedFields: { type: array, items: { type: string }, description: For an update }
        leavesBrowse:
          type: boolean
          description: Whether the update returns a verified listing to review
        errors: { type: array, items: { $ref: "#/components/schemas/ImportError" } }

    ImportError:
      type: object
      additionalProperties: false
      required: [field, column, value, code, message]
      properties:
        field: { type: [string, "null"], description: Null for an error of the whole row }
        column: { type: [string, "null"], description: The header as the file spells it }
        value: { type: string, description: The start of the cell's text }
        code: { type: string }
        message: { type: string }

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

    Favourite:
      type: object
      required: [listing, card, note, priceChange, createdAt, listingId]
      additionalProperties: false
      properties:
        listingId: { $ref: "#/components/schemas/Id" }
        listing: { $ref: "#/components/schemas/ListingReference" }
        card:
          description: Null unless the listing is available.
          anyOf: [{ $ref: "#/components/schemas/ListingCard" }, { type: "null" }]
        note: { type: [string, "null"] }
        priceChange: { anyOf: [{ $ref: "#/components/schemas/PriceChange" }, { type: "null" }] }
        createdAt: { $ref: "#/components/schemas/Instant" }

    PriceChange:
      type: object
      description: Reported only while the period and the basis are those at the time of saving.
      required: [direction, savedPrice]
      additionalProperties: false
      properties:
        direction: { type: string, enum: [dropped, rose] }
        savedPrice: { type: number }

    FavouriteIds:
      type: object
      required: [listingIds]
      additionalProperties: false
      properties:
        listingIds: { type: array, maxItems: 1000, items: { $ref: "#/components/schemas/Id" } }

    FavouriteUpdate:
      type: object
      required: [note]
      additionalProperties: false
      properties:
        note: { type: [string, "null"], maxLength: 500, description: Blank text clears the note. }

    SavedSearchName: { type: string, minLength: 1, maxLength: 80, pattern: "\\S" }

    SavedSearchInput:
      type: object
      required: [name, filter]
      additionalProperties: false
      properties:
        name: { $ref: "#/components/schemas/SavedSearchName" }
        filter: { $ref: "#/components/schemas/SearchFilter" }
        placeLabel:
          type: [string, "null"]
          description: The name that the app shows for the filter's center.
          maxLength: 200

    SavedSearchUpdate:
      type: object
      minProperties: 1
      additionalProperties: false
      properties:
        name: { $ref: "#/components/schemas/SavedSearchName" }
        muted: { type: boolean }

    SavedSearch:
      type: object
      required: [id, name, filter, placeLabel, muted, newMatchCount, createdAt]
      additionalProperties: false
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        filter: { $ref: "#/components/schemas/SearchFilter" }
        placeLabel: { type: [string, "null"] }
        muted: { type: boolean }
        newMatchCount:
          type: integer
          description: Matches first verified since the search was last opened.
        createdAt: { $ref: "#/components/schemas/Instant" }

    SavedSearchList:
      type: object
      required: [items]
      additionalProperties: false
      properties:
        items: { type: array, maxItems: 20, items: { $ref: "#/components/schemas/SavedSearch" } }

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
      required: [id, status, consentAt, reviewedAt, note, documentType, userId]
      properties:
        userId: { $ref: "#/components/schemas/Id" }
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

    NotificationCategory:
      type: string
      description: The listings category also covers background checks.
      enum: [viewings, messages, listings, savedSearches]

    NotificationTargetType:
      type: string
      enum: [listing, myListings, viewingRequest, conversation, screening, savedSearch, report]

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
