paths:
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

components:
  schemas:
    PlaceQuery: { type: string, minLength: 1, maxLength: 100 }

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
