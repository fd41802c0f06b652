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
      tags: [system]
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
      tags: [system]
      summary: Get the deployment's country, currency, locale and support address
      security: [{}, { memberToken: [] }]
      responses:
        "200":
          description: The market settings
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Market" }
        default: { $ref: "#/components/responses/Error" }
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
  responses:
    Error:
      description: An error
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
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
