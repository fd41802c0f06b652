paths:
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

components:
  schemas:
    Favourite:
      type: object
      required: [listing, card, note, priceChange, createdAt]
      additionalProperties: false
      properties:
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
