paths:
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
components:
  schemas:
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
