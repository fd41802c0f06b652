paths:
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

components:
  parameters:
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

  schemas:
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
        West, south, east and north of the smallest box around some listings. It is a point when
        they share one coordinate. Sent as the bounds filter, it lists them.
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
