paths:
  /terms:
    get:
      operationId: getTermsPage
      tags: [pages]
      summary: Get the terms of use
      security: [{}, { memberToken: [] }]
      x-eov-allow-unknown-query-parameters: true
      responses:
        "200": { $ref: "#/components/responses/HtmlPage" }
        default: { $ref: "#/components/responses/Error" }

  /privacy:
    get:
      operationId: getPrivacyPage
      tags: [pages]
      summary: Get the privacy policy
      security: [{}, { memberToken: [] }]
      x-eov-allow-unknown-query-parameters: true
      responses:
        "200": { $ref: "#/components/responses/HtmlPage" }
        default: { $ref: "#/components/responses/Error" }

  /delete-account:
    get:
      operationId: getDeletionPage
      tags: [pages]
      summary: Get the form that deletes an account without the app
      security: [{}, { memberToken: [] }]
      x-eov-allow-unknown-query-parameters: true
      responses:
        "200": { $ref: "#/components/responses/HtmlPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: requestDeletionCode
      tags: [pages]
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
      tags: [pages]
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
      tags: [pages]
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
      tags: [pages]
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
  parameters:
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
