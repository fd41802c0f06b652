paths:
  /auth/signup:
    post:
      operationId: signUp
      tags: [auth]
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
      tags: [auth]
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
      tags: [auth]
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
      tags: [auth]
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
      tags: [auth]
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
      tags: [auth]
      summary: Revoke the caller's token
      responses:
        "204": { description: The token was revoked }
        default: { $ref: "#/components/responses/Error" }

  /auth/logout-others:
    post:
      operationId: signOutOtherDevices
      tags: [auth]
      summary: Revoke every token of the account except the caller's
      responses:
        "204": { description: The other tokens were revoked }
        default: { $ref: "#/components/responses/Error" }

  /account:
    get:
      operationId: getAccount
      tags: [account]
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
      tags: [account]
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
      tags: [account]
      summary: Delete the caller's account and erase its personal data
      responses:
        "204": { description: The account was deleted }
        default: { $ref: "#/components/responses/Error" }

  /account/email:
    put:
      operationId: correctEmail
      tags: [account]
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
      tags: [account]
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
      tags: [account]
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

components:
  schemas:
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
