// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database answers */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/market": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the deployment's country, currency, locale and support address */
        get: operations["getMarket"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create an account with a password, and mail a confirmation code
         * @description An address that already has an account gets 409 `email_taken`.
         */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign in with a password
         * @description An unknown address and a wrong password both get 401 `invalid_credentials`. A suspended account gets 403 `account_suspended`.
         */
        post: operations["signInWithPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mail a one-time code, which replaces any earlier code for the address
         * @description The answer is the same for known and unknown addresses. An SMTP failure gets 503 `mail_unavailable`.
         */
        post: operations["requestCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign in with a one-time code, which also confirms the address
         * @description An unknown address gets a new account whose `displayName` is null. A refused code gets 400 with `fields.code` set to `code_incorrect` or `code_expired`.
         */
        post: operations["signInWithCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with a one-time code, set a new password and revoke all other tokens */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the caller's token */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout-others": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke every token of the account except the caller's */
        post: operations["signOutOtherDevices"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's profile */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Delete the caller's account and erase its personal data */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Change the caller's name, phone or settings */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/account/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Replace an unconfirmed address, and mail a confirmation code to the new one
         * @description A confirmed address gets 409 `email_already_confirmed`, and an address of another account gets 409 `email_taken`.
         */
        put: operations["correctEmail"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/email/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm the caller's address with a one-time code */
        post: operations["confirmEmail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Set or change the caller's password, and revoke all other tokens
         * @description `currentPassword` is required when the account has a password. A wrong one gets 400 with `fields.currentPassword` set to `password_incorrect`.
         */
        put: operations["changePassword"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Suggest cities, districts and postal codes for typed text
         * @description Ignores case, accents, spacing and punctuation, treats "St." as "Saint", knows aliases such as "NYC", and accepts ZIP+4 and a trailing state. Ranks by population.
         */
        get: operations["searchPlaces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List cities for the city picker, those with listings first */
        get: operations["listCities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search verified listings
         * @description A listing must match every filter that is sent.
         */
        get: operations["searchListings"];
        put?: never;
        /** Create a draft */
        post: operations["createListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/map": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the matches inside the map bounds as pins and clusters */
        get: operations["getListingMap"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the matches of a search */
        get: operations["getSearchSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/share/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Render the public web page of a verified listing */
        get: operations["getSharePage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create and update the caller's listings from a CSV or XLSX file
         * @description New listings are drafts. Rows with errors are skipped, and the others are stored in one transaction. Repeating an import changes nothing.
         */
        post: operations["importListings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/listings/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's listings as CSV, with the columns that the import reads */
        get: operations["exportListings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a listing
         * @description A listing that is not verified is visible to its provider and to moderators only.
         */
        get: operations["getListing"];
        put?: never;
        post?: never;
        /** Delete one of the caller's drafts */
        delete: operations["deleteListing"];
        options?: never;
        head?: never;
        /**
         * Edit one of the caller's listings
         * @description An absent field is left unchanged, and null clears it. A change to the title, description, price, address or photos returns a verified listing to pending.
         */
        patch: operations["updateListing"];
        trace?: never;
    };
    "/listings/{id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add a photo to one of the caller's listings
         * @description To reorder or remove photos, edit the listing's photoIds.
         */
        post: operations["uploadListingPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{id}/submit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a draft, rejected or archived listing to review */
        post: operations["submitListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{id}/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Archive a listing and cancel its pending viewing requests */
        post: operations["archiveListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{id}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Copy a listing and its photos to a new draft, without its externalId */
        post: operations["duplicateListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's listings with their statistics, newest first */
        get: operations["listOwnListings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/listings/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the caller's listings by status */
        get: operations["countOwnListings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/listings/selection": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the ids of the caller's newest matching listings, as many as one batch takes */
        get: operations["selectOwnListings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/listings/submit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send several of the caller's listings to review */
        post: operations["submitListingBatch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/listings/archive-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Count the open viewing requests on some of the caller's listings */
        post: operations["previewListingArchive"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/listings/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Archive several of the caller's listings */
        post: operations["archiveListingBatch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/listings/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Give several of the caller's listings the same photos */
        post: operations["replaceListingBatchPhotos"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/favourites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's saved listings, most recently saved first */
        get: operations["listFavourites"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/favourites/ids": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the ids of all of the caller's saved listings */
        get: operations["listFavouriteIds"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/favourites/{listingId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * Save a verified listing
         * @description Answers 409 too_many_favourites at the limit of FavouriteIds.
         */
        put: operations["addFavourite"];
        post?: never;
        /** Remove a saved listing and its note */
        delete: operations["removeFavourite"];
        options?: never;
        head?: never;
        /** Set or clear the private note on a saved listing */
        patch: operations["updateFavourite"];
        trace?: never;
    };
    "/saved-searches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List all of the caller's saved searches, newest first */
        get: operations["listSavedSearches"];
        put?: never;
        /**
         * Save a search and get alerts for its new matches
         * @description Answers 409 too_many_saved_searches at the limit of SavedSearchList.
         */
        post: operations["createSavedSearch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved-searches/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a saved search */
        delete: operations["deleteSavedSearch"];
        options?: never;
        head?: never;
        /** Rename, mute or unmute a saved search */
        patch: operations["updateSavedSearch"];
        trace?: never;
    };
    "/saved-searches/{id}/open": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that the caller opened a saved search, which resets newMatchCount */
        post: operations["openSavedSearch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/screening": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's screening profile and latest background check */
        get: operations["getScreeningProfile"];
        /** Replace the caller's screening profile */
        put: operations["saveScreeningProfile"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Submit a document for a moderator's review
         * @description Refused with 409 while an earlier check is submitted or has passed.
         */
        post: operations["submitBackgroundCheck"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/document": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a check's document, as its owner or a moderator */
        get: operations["getCheckDocument"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/viewings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the requests that the caller sent or received
         * @description Open requests come first, soonest first: accepted before pending for a seeker, pending before accepted for a provider. Closed requests follow, most recently closed first.
         */
        get: operations["listViewingRequests"];
        put?: never;
        /** Request a viewing of a verified listing */
        post: operations["createViewingRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/viewings/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the requests that wait for the caller's answer */
        get: operations["getViewingSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/viewings/overlaps": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find the given slots that overlap one of the caller's accepted viewings */
        get: operations["findOverlappingSlots"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/viewings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a request, as its seeker or provider */
        get: operations["getViewingRequest"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Accept, decline or cancel a request, or change its screening consent */
        patch: operations["updateViewingRequest"];
        trace?: never;
    };
    "/viewings/{id}/check-request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ask the seeker of a pending request for a background check, once */
        post: operations["requestBackgroundCheck"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/viewings/{id}/rating": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rate the provider of a completed viewing, once */
        post: operations["rateViewing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's conversations, latest message first */
        get: operations["listConversations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the caller's conversations that have unread messages */
        get: operations["getInboxSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's own listings that have conversations, newest first */
        get: operations["listInboxListings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/thread": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Describe a thread, whether or not its first message has been sent
         * @description Takes exactly one parameter. They are the targets that `message.send` accepts.
         */
        get: operations["getThread"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a conversation's messages, newest first */
        get: operations["listMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's notifications, newest first */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the caller's unread notifications, up to 100 */
        get: operations["getNotificationSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark the given notifications as read, or all of them when ids is absent */
        post: operations["markNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/open": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the page that leads from a link in an e-mail into the app */
        get: operations["getOpenAppPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Report a listing, user or message to the moderators
         * @description A second report on the same target replaces the reason of the caller's open one.
         */
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocked-users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the users whom the caller has blocked, newest first */
        get: operations["listBlockedUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocked-users/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * Block a user
         * @description Stops messages and requests in both directions and cancels the pair's open viewings.
         */
        put: operations["blockUser"];
        post?: never;
        /** Remove the caller's block of a user */
        delete: operations["unblockUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/queue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the items that wait for a decision, oldest first
         * @description Leaves out the caller's own listings and checks, and reports about the caller.
         */
        get: operations["listModerationQueue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the items in each of the caller's queues */
        get: operations["getModerationCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/{id}/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify a pending listing, or pass a background check
         * @description A stale revision or a decided item gets 409, and the caller's own item gets 403.
         */
        post: operations["verifyModerationItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reject a pending listing, or fail a background check
         * @description A stale revision or a decided item gets 409, and the caller's own item gets 403.
         */
        post: operations["rejectModerationItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/listings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a listing with its changes, risk indicators and history */
        get: operations["getListingReview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/listings/{id}/takedown": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Take down a listing that has been verified
         * @description Rejects the listing and cancels its open viewings, accepted ones included.
         */
        post: operations["takeDownListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/checks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a background check with its owner and history */
        get: operations["getCheckReview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/reports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a report with the reported content and its history */
        get: operations["getReportReview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/reports/{id}/resolve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Uphold or dismiss an open report */
        post: operations["resolveReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an account's standing and history */
        get: operations["getAccountReview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/users/{id}/suspend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Suspend a member's account
         * @description Revokes its tokens, hides its listings and cancels its open viewings.
         */
        post: operations["suspendAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/users/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Restore a suspended account
         * @description Each listing that the suspension hid returns to its previous status.
         */
        post: operations["restoreAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/suspended-users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List suspended accounts, latest suspension first */
        get: operations["listSuspendedAccounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/terms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the terms of use */
        get: operations["getTermsPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/privacy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the privacy policy */
        get: operations["getPrivacyPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/delete-account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the form that deletes an account without the app */
        get: operations["getDeletionPage"];
        put?: never;
        /** Mail a one-time code, and get the form that takes it */
        post: operations["requestDeletionCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/delete-account/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete the account of an address, given its one-time code */
        post: operations["deleteAccountWithCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/unsubscribe": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the page behind the unsubscribe link of a notification mail */
        get: operations["getUnsubscribePage"];
        put?: never;
        /** Switch off mail of one category, from the page or by RFC 8058 one-click */
        post: operations["unsubscribeFromCategory"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * Format: uuid
         * @description A UUID. The uuid format alone also accepts a URN, which PostgreSQL rejects.
         */
        Id: string;
        /** Format: date-time */
        Instant: string;
        /** Format: date */
        CalendarDate: string;
        /** @description Null on the last page */
        NextCursor: string | null;
        Error: {
            code: string;
            message: string;
            /** @description An error code for each invalid field */
            fields?: {
                [key: string]: string;
            };
        };
        Market: {
            countryCode: string;
            currency: string;
            locale: string;
            supportEmail: string;
        };
        /** Format: binary */
        UploadedFile: string;
        /** @enum {string} */
        ListingType: "private_office" | "team_office" | "desk" | "desk_sublet" | "coworking" | "studio" | "other";
        /** @enum {string} */
        PricePeriod: "hour" | "day" | "month";
        /** @enum {string} */
        ListingStatus: "draft" | "pending" | "verified" | "rejected" | "archived";
        /** @enum {string} */
        Amenity: "wifi" | "pet_friendly" | "meeting_rooms" | "phone_booths" | "kitchen" | "coffee" | "printing" | "reception" | "mail_handling" | "access_24_7" | "air_conditioning" | "natural_light" | "parking" | "bike_storage" | "showers" | "wheelchair_accessible" | "outdoor_space" | "cleaning";
        /** @description The server trims it and converts it to lower case. */
        EmailAddress: string;
        /** @description bcrypt reads 72 bytes, so `maxLength` also bounds the length in UTF-8 bytes. */
        NewPassword: string;
        DisplayName: string;
        OneTimeCode: string;
        /** @enum {string} */
        ProfileRole: "member" | "moderator";
        /** @enum {string} */
        Units: "metric" | "imperial";
        /** @description Whether each category of notification is also sent by e-mail. */
        NotificationSettings: {
            viewings?: boolean;
            messages?: boolean;
            /** @description Decisions on listings and background checks */
            listings?: boolean;
            savedSearches?: boolean;
        };
        Profile: {
            id: components["schemas"]["Id"];
            email: string;
            emailConfirmed: boolean;
            hasPassword: boolean;
            /** @description Null after a first sign-in by code, until the user enters a name. */
            displayName: string | null;
            /** @description E.164 */
            phone: string | null;
            /** @description National format for a number of the market's country, else international. */
            formattedPhone: string | null;
            showPhone: boolean;
            role: components["schemas"]["ProfileRole"];
            units: components["schemas"]["Units"];
            notificationSettings: components["schemas"]["NotificationSettings"];
            createdAt: components["schemas"]["Instant"];
        };
        ProfileUpdate: {
            displayName?: components["schemas"]["DisplayName"];
            /** @description As a person types it. Null or blank removes the number. */
            phone?: string | null;
            showPhone?: boolean;
            units?: components["schemas"]["Units"];
            notificationSettings?: components["schemas"]["NotificationSettings"];
        };
        Session: {
            token: string;
            profile: components["schemas"]["Profile"];
            /** @description True when a caller without the account's token confirmed its address. The earlier password, tokens, screening profile and check documents were erased. */
            credentialsRevoked?: boolean;
        };
        SignUpInput: {
            email: components["schemas"]["EmailAddress"];
            password: components["schemas"]["NewPassword"];
            displayName: components["schemas"]["DisplayName"];
        };
        PasswordSignInInput: {
            email: components["schemas"]["EmailAddress"];
            password: string;
        };
        EmailInput: {
            email: components["schemas"]["EmailAddress"];
        };
        CodeSignInInput: {
            email: components["schemas"]["EmailAddress"];
            code: components["schemas"]["OneTimeCode"];
        };
        PasswordResetInput: {
            email: components["schemas"]["EmailAddress"];
            code: components["schemas"]["OneTimeCode"];
            password: components["schemas"]["NewPassword"];
        };
        EmailConfirmationInput: {
            code: components["schemas"]["OneTimeCode"];
        };
        PasswordChangeInput: {
            currentPassword?: string;
            newPassword: components["schemas"]["NewPassword"];
        };
        PlaceQuery: string;
        /** @enum {string} */
        PlaceKind: "city" | "district" | "postal_code";
        Place: {
            kind: components["schemas"]["PlaceKind"];
            /**
             * @description Unique within a response.
             * @example Portland, ME
             * @example Brooklyn, New York, NY
             * @example 11201 Brooklyn, NY
             */
            label: string;
            /** @example New York, NY */
            city: string;
            /** @description The postal place name, which is a listing's default district. */
            placeName: string;
            /** @description For a city or a district, the postal code nearest to its center. */
            postalCode: string;
            lat: number;
            lng: number;
        };
        City: {
            /** @example Portland, ME */
            city: string;
            lat: number;
            lng: number;
            listingCount: number;
        };
        /**
         * @description price lists monthly prices first, then daily, then hourly, each from low to high. size is largest first. distance needs a center.
         * @enum {string}
         */
        ListingSort: "newest" | "price" | "size" | "distance";
        SearchFilter: {
            /** @example Portland, ME */
            city?: string;
            /** @description Words in the title, description, district or address. The last is a prefix. */
            q?: string;
            types?: components["schemas"]["ListingType"][];
            /** @description A listing must have all of them. */
            amenities?: components["schemas"]["Amenity"][];
            priceMin?: number;
            priceMax?: number;
            pricePeriod?: components["schemas"]["PricePeriod"];
            sizeMin?: number;
            sizeMax?: number;
            capacityMin?: number;
            furnished?: boolean;
            availableBy?: components["schemas"]["CalendarDate"];
            centerLat?: number;
            centerLng?: number;
            /** @description Great-circle distance from the center. A center alone gets the maximum. */
            radiusKm?: number;
            /** @description West, south, east and north, edges included. West exceeds east only across the antimeridian, where west is positive and east negative. */
            bounds?: number[];
        };
        ListingCard: {
            id: components["schemas"]["Id"];
            type: components["schemas"]["ListingType"];
            title: string;
            thumbnailUrl: string | null;
            price: number;
            pricePeriod: components["schemas"]["PricePeriod"];
            /** @enum {string} */
            priceBasis: "per_person" | "whole_space";
            pricePerPerson: number;
            sizeSqm: number;
            capacity: number;
            district: string | null;
            city: string;
            lat: number;
            lng: number;
            /** @description First verified in the last 24 hours. */
            isNew: boolean;
            /** @description Present when the search has a center. */
            distanceKm?: number;
        };
        MapPin: {
            id: components["schemas"]["Id"];
            lat: number;
            lng: number;
            price: number;
            pricePeriod: components["schemas"]["PricePeriod"];
        };
        MapCluster: {
            lat: number;
            lng: number;
            listingCount: number;
            bounds: components["schemas"]["ListingExtent"];
        };
        /** @description West, south, east and north of a box around some listings. Sent as the bounds filter, it lists them. It is the smallest such box, and so a point when they share one coordinate, except that a cluster of a wide, unfiltered map can be rounded outward to a quarter of a degree. */
        ListingExtent: number[];
        ListingMap: {
            /** @description All matches if they fit, and otherwise those that are alone in a grid cell. */
            pins: components["schemas"]["MapPin"][];
            clusters: components["schemas"]["MapCluster"][];
        };
        /** @description The prices of one period in the search, ignoring its own price bounds. */
        PriceHistogram: {
            pricePeriod: components["schemas"]["PricePeriod"];
            /** @description Buckets of equal width from zero, or none when no listing has the period. */
            buckets: {
                priceMin: number;
                /** @description Exclusive; null in the last bucket. */
                priceMax: number | null;
                listingCount: number;
            }[];
        };
        /**
         * @description area is the city, center or bounds, and amenity is one of the amenities.
         * @enum {string}
         */
        RelaxedFilter: "area" | "q" | "types" | "price" | "size" | "capacityMin" | "furnished" | "availableBy" | "amenity";
        Relaxation: {
            filter: components["schemas"]["RelaxedFilter"];
            amenity: components["schemas"]["Amenity"] | null;
            listingCount: number;
        };
        SearchSummary: {
            listingCount: number;
            bounds: components["schemas"]["ListingExtent"] | null;
            /** @description The area has no listings at all, whatever the other filters. */
            isAreaEmpty: boolean;
            /** @description With no matches, the single filters whose removal gives some, most first. */
            relaxations: components["schemas"]["Relaxation"][];
            priceHistogram?: components["schemas"]["PriceHistogram"];
        };
        ImportUpload: {
            /** Format: binary */
            file: string;
        };
        ImportResult: {
            rows: components["schemas"]["ImportRow"][];
            ignoredColumns: string[];
            ignoredSheets: string[];
        };
        ImportRow: {
            /** @description As a spreadsheet program numbers it */
            rowNumber: number;
            /** @enum {string} */
            action: "create" | "update" | "unchanged" | "error";
            /** @description The ListingInput fields as the row leaves them, with city and timeZone. id is null until the listing is stored. */
            listing: {
                id: components["schemas"]["Id"] | null;
                /** @description The field errors that a submit would get after the import. */
                submitErrors?: {
                    [key: string]: string;
                };
                /** @description Whether the row puts the pin beyond x-warning-distance-km of its postal code. */
                hasDistantPin?: boolean;
            };
            /** @description For an update */
            changedFields: string[];
            /** @description Whether the update returns a verified listing to review */
            leavesBrowse: boolean;
            errors: components["schemas"]["ImportError"][];
        };
        ImportError: {
            /** @description Null for an error of the whole row */
            field: string | null;
            /** @description The header as the file spells it */
            column: string | null;
            /** @description The start of the cell's text */
            value: string;
            code: string;
            message: string;
        };
        /** @description A draft may be incomplete. The x-min-length-on-submit limits, and the fields that review requires, apply on submit and to edits of a pending or verified listing. */
        ListingInput: {
            type?: components["schemas"]["ListingType"] | null;
            title?: string | null;
            description?: string | null;
            address?: string | null;
            postalCode?: string | null;
            /** @description Defaults to the postal place name. */
            district?: string | null;
            /** @description With lng, defaults to the postal code's centroid. A pin farther from the centroid than x-warning-distance-km is accepted, and the editor warns about it. */
            lat?: number | null;
            lng?: number | null;
            price?: number | null;
            pricePeriod?: components["schemas"]["PricePeriod"];
            deposit?: number | null;
            minimumTermMonths?: number | null;
            sizeSqm?: number | null;
            capacity?: number | null;
            furnished?: boolean;
            amenities?: components["schemas"]["Amenity"][];
            /** @description Defaults to the day of submission. */
            availableFrom?: components["schemas"]["CalendarDate"] | null;
            /** @description The provider's own unit code, unique among the provider's listings. */
            externalId?: string | null;
            photoIds?: components["schemas"]["ListingPhotoIds"];
        };
        /** @description All photos of a listing, cover first. Photos of the caller's other listings are copied. */
        ListingPhotoIds: components["schemas"]["Id"][];
        /** @description A JPEG, PNG or WebP image. */
        ListingPhotoUpload: {
            photo: components["schemas"]["UploadedFile"];
        };
        ListingPhoto: {
            id: components["schemas"]["Id"];
            /** @description A path on this server. */
            url: string;
            /** @description A path on this server. */
            thumbnailUrl: string;
        };
        /**
         * @description The listing types whose price is per person, not for the whole space.
         * @enum {string}
         */
        PerPersonListingType: "desk" | "desk_sublet" | "coworking";
        /**
         * @description The first six are the provider's; relist uses the submit operation. A guest receives the seeker's actions, which need sign-in first.
         * @enum {string}
         */
        ListingAction: "edit" | "submit" | "relist" | "archive" | "duplicate" | "delete" | "save" | "request_viewing" | "chat" | "call" | "report";
        ListingProvider: {
            id: components["schemas"]["Id"];
            firstName: string;
            ratingCount: number;
            ratingAverage: number | null;
            /** @description Null for a guest, and when the provider does not show a phone number. */
            phone: string | null;
        };
        /** @description Only a draft, rejected or archived listing can lack a field that review requires. */
        Listing: {
            id: components["schemas"]["Id"];
            providerId: components["schemas"]["Id"];
            status: components["schemas"]["ListingStatus"];
            revision: number;
            type: components["schemas"]["ListingType"] | null;
            title: string | null;
            description: string | null;
            address: string | null;
            postalCode: string | null;
            district: string | null;
            city: string | null;
            lat: number | null;
            lng: number | null;
            timeZone: string | null;
            price: number | null;
            pricePeriod: components["schemas"]["PricePeriod"];
            deposit: number | null;
            minimumTermMonths: number | null;
            sizeSqm: number | null;
            capacity: number | null;
            furnished: boolean;
            amenities: components["schemas"]["Amenity"][];
            availableFrom: components["schemas"]["CalendarDate"] | null;
            photos: components["schemas"]["ListingPhoto"][];
            createdAt: components["schemas"]["Instant"];
            verifiedAt: components["schemas"]["Instant"] | null;
            provider: components["schemas"]["ListingProvider"];
            allowedActions: components["schemas"]["ListingAction"][];
            /** @description The caller's pending or accepted request on this listing. */
            openViewingRequest: {
                id: components["schemas"]["Id"];
                /** @enum {string} */
                status: "pending" | "accepted";
            } | null;
            /** @description The caller's conversation about this listing, as a seeker. */
            conversationId: components["schemas"]["Id"] | null;
            /** @description For the provider and moderators. */
            externalId?: string | null;
            /** @description For the provider and moderators. */
            rejectReason?: string | null;
            /** @description For the provider and moderators. */
            submittedAt?: components["schemas"]["Instant"] | null;
            /** @description For the provider and moderators. The field errors that a submit would get. */
            submitErrors?: {
                [key: string]: string;
            };
            /** @description In the list of the caller's own listings. */
            statistics?: {
                saveCount: number;
                chatCount: number;
                requestCount: number;
            };
        };
        /** @enum {string} */
        ListingAvailability: "available" | "updating" | "unavailable";
        /** @description A listing as it was last verified, for Saved, chats and viewings. */
        ListingReference: {
            id: components["schemas"]["Id"];
            type: components["schemas"]["ListingType"];
            title: string;
            /** @description Null after the provider's account is deleted. */
            thumbnailUrl: string | null;
            price: number;
            pricePeriod: components["schemas"]["PricePeriod"];
            district: string;
            city: string;
            address: string;
            timeZone: string;
            availability: components["schemas"]["ListingAvailability"];
        };
        /** @description Words to find in the title, address, district, city, postal code or externalId. */
        OwnListingSearchText: string;
        ListingStatusCounts: {
            draft: number;
            pending: number;
            verified: number;
            rejected: number;
            archived: number;
        };
        ListingBatchIds: components["schemas"]["Id"][];
        ListingBatch: {
            listingIds: components["schemas"]["ListingBatchIds"];
        };
        /** @description A listing that fails does not stop the others. */
        ListingBatchResult: {
            succeededIds: components["schemas"]["Id"][];
            failures: {
                listingId: components["schemas"]["Id"];
                code: string;
                fields?: {
                    [key: string]: string;
                };
            }[];
        };
        Favourite: {
            listingId: components["schemas"]["Id"];
            listing: components["schemas"]["ListingReference"];
            /** @description Null unless the listing is available. */
            card: components["schemas"]["ListingCard"] | null;
            note: string | null;
            priceChange: components["schemas"]["PriceChange"] | null;
            createdAt: components["schemas"]["Instant"];
        };
        /** @description Reported only while the period and the basis are those at the time of saving. */
        PriceChange: {
            /** @enum {string} */
            direction: "dropped" | "rose";
            savedPrice: number;
        };
        FavouriteIds: {
            listingIds: components["schemas"]["Id"][];
        };
        FavouriteUpdate: {
            /** @description Blank text clears the note. */
            note: string | null;
        };
        SavedSearchName: string;
        SavedSearchInput: {
            name: components["schemas"]["SavedSearchName"];
            filter: components["schemas"]["SearchFilter"];
            /** @description The name that the app shows for the filter's center. */
            placeLabel?: string | null;
        };
        SavedSearchUpdate: {
            name?: components["schemas"]["SavedSearchName"];
            muted?: boolean;
        };
        SavedSearch: {
            id: components["schemas"]["Id"];
            name: string;
            filter: components["schemas"]["SearchFilter"];
            placeLabel: string | null;
            muted: boolean;
            /** @description Matches first verified since the search was last opened. */
            newMatchCount: number;
            createdAt: components["schemas"]["Instant"];
        };
        SavedSearchList: {
            items: components["schemas"]["SavedSearch"][];
        };
        /** @enum {string} */
        CheckStatus: "not_started" | "submitted" | "passed" | "failed";
        /**
         * @description The format of a document, which is deleted x-retention-days after the decision.
         * @enum {string}
         */
        CheckDocumentType: "application/pdf" | "image/jpeg" | "image/png";
        BackgroundCheckInput: {
            document: components["schemas"]["UploadedFile"];
            /** @enum {string} */
            consent: "true";
        };
        BackgroundCheck: {
            userId: components["schemas"]["Id"];
            id: components["schemas"]["Id"];
            status: components["schemas"]["CheckStatus"];
            consentAt: components["schemas"]["Instant"];
            reviewedAt: components["schemas"]["Instant"] | null;
            /** @description The moderator's reason for a failed check. */
            note: string | null;
            /** @description Null once the document has been deleted. */
            documentType: components["schemas"]["CheckDocumentType"] | null;
        };
        /** @description An absent, null or blank field is cleared, which makes the profile incomplete. */
        ScreeningProfileInput: {
            companyName?: string | null;
            jobTitle?: string | null;
            teamSize?: number | null;
            intendedUse?: string | null;
            moveInDate?: components["schemas"]["CalendarDate"] | null;
            monthlyBudget?: number | null;
            referencesCount?: number | null;
        };
        ScreeningProfile: {
            companyName: string | null;
            jobTitle: string | null;
            teamSize: number | null;
            intendedUse: string | null;
            moveInDate: components["schemas"]["CalendarDate"] | null;
            monthlyBudget: number | null;
            referencesCount: number | null;
            checkStatus: components["schemas"]["CheckStatus"];
            complete: boolean;
            updatedAt: components["schemas"]["Instant"] | null;
            check: components["schemas"]["BackgroundCheck"] | null;
        };
        /** @description What a provider sees of a seeker's screening profile and background check. */
        ScreeningSummary: {
            companyName: string | null;
            jobTitle: string | null;
            teamSize: number | null;
            intendedUse: string | null;
            moveInDate: components["schemas"]["CalendarDate"] | null;
            monthlyBudget: number | null;
            referencesCount: number | null;
            checkStatus: components["schemas"]["CheckStatus"];
        };
        /** @enum {string} */
        ViewingRole: "seeker" | "provider";
        /** @enum {string} */
        ViewingStatus: "pending" | "accepted" | "declined" | "cancelled" | "expired" | "completed";
        /** @enum {string} */
        ViewingAction: "accept" | "decline" | "cancel" | "change_consent" | "request_check" | "add_to_calendar" | "rate" | "chat";
        /** @description Distinct start times, from x-min-notice-hours to x-max-advance-days ahead. */
        ViewingSlots: components["schemas"]["Instant"][];
        ViewingRequestInput: {
            listingId: components["schemas"]["Id"];
            slots: components["schemas"]["ViewingSlots"];
            teamSize: number;
            /** @default  */
            message: string;
            /** @default false */
            shareScreening: boolean;
        };
        /** @description Either status or shareScreening. Accepting needs chosenSlot, declining needs declineReason, and a provider's cancellation needs cancelReason. */
        ViewingRequestUpdate: {
            /** @enum {string} */
            status?: "accepted" | "declined" | "cancelled";
            chosenSlot?: components["schemas"]["Instant"];
            declineReason?: string;
            cancelReason?: string;
            shareScreening?: boolean;
        };
        ViewingRatingInput: {
            rating: number;
        };
        ViewingSummary: {
            unansweredCount: number;
            /** @description When the count falls next, if nobody acts. */
            nextExpiryAt: components["schemas"]["Instant"] | null;
        };
        ViewingRequest: {
            id: components["schemas"]["Id"];
            role: components["schemas"]["ViewingRole"];
            status: components["schemas"]["ViewingStatus"];
            listingId: components["schemas"]["Id"];
            listing: components["schemas"]["ListingReference"];
            seekerId: components["schemas"]["Id"];
            seeker: {
                id: components["schemas"]["Id"];
                firstName: string;
            };
            provider: {
                id: components["schemas"]["Id"];
                firstName: string;
                /** @description Set while the request is open, if the provider shows a number. */
                phone: string | null;
            };
            slots: components["schemas"]["ViewingSlots"];
            chosenSlot: components["schemas"]["Instant"] | null;
            /** @description The slots of an open request that overlap another accepted viewing of the caller. */
            overlappingSlots: components["schemas"]["Instant"][];
            teamSize: number;
            message: string;
            shareScreening: boolean;
            /** @description Set for the provider of an open request whose seeker consents. */
            screening: components["schemas"]["ScreeningSummary"] | null;
            checkRequestedAt: components["schemas"]["Instant"] | null;
            declineReason: string | null;
            cancelReason: string | null;
            /** @description Null unless one of the two parties cancelled. */
            cancelledBy: components["schemas"]["ViewingRole"] | null;
            rating: number | null;
            createdAt: components["schemas"]["Instant"];
            /** @description When a pending request expires, an accepted viewing ends, or a closed request closed. */
            closesAt: components["schemas"]["Instant"];
            allowedActions: components["schemas"]["ViewingAction"][];
        };
        /** @description Also the payload of the `message.new` socket event. */
        Message: {
            id: components["schemas"]["Id"];
            conversationId: components["schemas"]["Id"];
            sequence: components["schemas"]["MessageSequence"];
            senderId: components["schemas"]["Id"];
            clientId: components["schemas"]["Id"];
            /** @description Null after the sender's account is deleted. */
            body: string | null;
            sentAt: components["schemas"]["Instant"];
            readAt: components["schemas"]["Instant"] | null;
        };
        /** @description A message's position in its conversation. Values are consecutive, from 1. */
        MessageSequence: number;
        MessagePage: {
            items: components["schemas"]["Message"][];
            nextCursor: components["schemas"]["NextCursor"];
        };
        ChatParty: {
            id: components["schemas"]["Id"];
            /** @description "Deleted user" after the account is deleted. */
            firstName: string;
        };
        Conversation: {
            id: components["schemas"]["Id"];
            listingId: components["schemas"]["Id"];
            seekerId: components["schemas"]["Id"];
            providerId: components["schemas"]["Id"];
            lastMessageAt: components["schemas"]["Instant"];
            unreadCount: number;
            listing: components["schemas"]["ListingReference"];
            otherParty: components["schemas"]["ChatParty"];
            lastMessage: components["schemas"]["Message"];
        };
        ConversationPage: {
            items: components["schemas"]["Conversation"][];
            nextCursor: components["schemas"]["NextCursor"];
        };
        InboxSummary: {
            /** @description Counting stops at the maximum. */
            unreadConversationCount: number;
        };
        InboxListingPage: {
            items: components["schemas"]["ListingReference"][];
            nextCursor: components["schemas"]["NextCursor"];
        };
        /**
         * @description Why the caller cannot send in a thread. `message.error` uses the same codes.
         * @enum {string}
         */
        ChatRestriction: "recipient_deleted" | "recipient_suspended" | "user_blocked" | "listing_unavailable";
        Thread: {
            /** @description Null until the first message creates the conversation. */
            conversationId: components["schemas"]["Id"] | null;
            listing: components["schemas"]["ListingReference"];
            otherParty: components["schemas"]["ChatParty"];
            /** @description The provider's number, for the seeker, when the provider shows it. */
            phone: string | null;
            viewingRequest: components["schemas"]["ThreadViewingRequest"] | null;
            restriction: components["schemas"]["ChatRestriction"] | null;
            /** @description Whether the caller has blocked the other party. */
            blockedByCaller: boolean;
        };
        /** @description The seeker's latest viewing request for the thread's listing. */
        ThreadViewingRequest: {
            id: components["schemas"]["Id"];
            role: components["schemas"]["ViewingRole"];
            status: components["schemas"]["ViewingStatus"];
            slots: components["schemas"]["Instant"][];
            chosenSlot: components["schemas"]["Instant"] | null;
            createdAt: components["schemas"]["Instant"];
        };
        /** @description The payload of the `message.send` socket event. It has exactly one of `conversationId`, `listingId` and `viewingRequestId`. */
        MessageSendPayload: {
            clientId: components["schemas"]["Id"];
            conversationId?: components["schemas"]["Id"];
            listingId?: components["schemas"]["Id"];
            viewingRequestId?: components["schemas"]["Id"];
            /** @description Length is in Unicode code points. Not blank, and without NUL characters. */
            body: string;
        };
        /** @description The payload of the `message.ack` socket event, sent after the commit. */
        MessageAckPayload: {
            clientId: components["schemas"]["Id"];
            id: components["schemas"]["Id"];
            conversationId: components["schemas"]["Id"];
            sequence: components["schemas"]["MessageSequence"];
            sentAt: components["schemas"]["Instant"];
        };
        /** @description The payload of the `read` socket event. It marks the other party's messages as read, up to `sequence` when that is given. */
        ReadPayload: {
            conversationId: components["schemas"]["Id"];
            sequence?: components["schemas"]["MessageSequence"];
        };
        /** @description The payload of the `message.read` socket event, which both parties receive. */
        MessageReadPayload: {
            conversationId: components["schemas"]["Id"];
            readerId: components["schemas"]["Id"];
            sequence: components["schemas"]["MessageSequence"];
            readAt: components["schemas"]["Instant"];
        };
        /**
         * @description The listings category also covers background checks.
         * @enum {string}
         */
        NotificationCategory: "viewings" | "messages" | "listings" | "savedSearches";
        /** @enum {string} */
        NotificationTargetType: "listing" | "myListings" | "viewingRequest" | "conversation" | "screening" | "savedSearch" | "report";
        Notification: {
            id: components["schemas"]["Id"];
            category: components["schemas"]["NotificationCategory"];
            title: string;
            body: string;
            /** @description The screen that the notification opens */
            target: {
                type: components["schemas"]["NotificationTargetType"];
                id: components["schemas"]["Id"] | null;
            };
            createdAt: components["schemas"]["Instant"];
            readAt: components["schemas"]["Instant"] | null;
        };
        NotificationPage: {
            items: components["schemas"]["Notification"][];
            nextCursor: components["schemas"]["NextCursor"];
        };
        NotificationSummary: {
            unreadCount: number;
        };
        /** @enum {string} */
        ReportTargetType: "listing" | "user" | "message";
        /** @enum {string} */
        ReportReason: "scam" | "spam" | "abuse" | "inaccurate" | "other";
        /** @enum {string} */
        ReportStatus: "open" | "upheld" | "dismissed";
        ReportInput: {
            targetType: components["schemas"]["ReportTargetType"];
            targetId: components["schemas"]["Id"];
            reason: components["schemas"]["ReportReason"];
            details?: string;
        };
        Report: {
            id: components["schemas"]["Id"];
            targetType: components["schemas"]["ReportTargetType"];
            targetId: components["schemas"]["Id"];
            reason: components["schemas"]["ReportReason"];
            details: string | null;
            status: components["schemas"]["ReportStatus"];
            createdAt: components["schemas"]["Instant"];
            resolvedAt: components["schemas"]["Instant"] | null;
        };
        BlockedUser: {
            id: components["schemas"]["Id"];
            firstName: string;
            blockedAt: components["schemas"]["Instant"];
        };
        /** @enum {string} */
        QueueItemType: "listing" | "check" | "report";
        QueueCounts: {
            listing: number;
            check: number;
            report: number;
            total: number;
        };
        QueuedListing: {
            /** @enum {string} */
            itemType: "listing";
            id: components["schemas"]["Id"];
            submittedAt: components["schemas"]["Instant"];
            revision: number;
            title: string;
            thumbnailUrl: string | null;
            price: number;
            pricePeriod: components["schemas"]["PricePeriod"];
            city: string;
            /** @description Whether an earlier version has been verified. */
            edited: boolean;
        };
        QueuedCheck: {
            /** @enum {string} */
            itemType: "check";
            id: components["schemas"]["Id"];
            submittedAt: components["schemas"]["Instant"];
            displayName: string;
            documentType: components["schemas"]["CheckDocumentType"];
        };
        QueuedReport: {
            /** @enum {string} */
            itemType: "report";
            id: components["schemas"]["Id"];
            submittedAt: components["schemas"]["Instant"];
            targetType: components["schemas"]["ReportTargetType"];
            targetId: components["schemas"]["Id"];
            reason: components["schemas"]["ReportReason"];
            /** @description The name of the reported user. */
            displayName: string;
        };
        QueuePosition: {
            /** @description Starts at 1. Null when the item is not in the caller's queue. */
            position: number | null;
            itemCount: number;
            /** @description The following item, or else the oldest other item. */
            nextItemId: components["schemas"]["Id"] | null;
        };
        /** @description The listing revision that the moderator saw. Required for a listing. */
        ReviewedRevision: number;
        /** @description Shown to the owner of the item. */
        DecisionReason: string;
        SanctionInput: {
            reason: components["schemas"]["DecisionReason"];
        };
        DecidedItem: components["schemas"]["Listing"] | components["schemas"]["BackgroundCheck"];
        /** @enum {string} */
        ModerationAction: "verify" | "reject" | "take_down" | "resolve" | "suspend" | "restore";
        ModerationActions: components["schemas"]["ModerationAction"][];
        /** @enum {string} */
        AuditAction: "listing_verified" | "listing_rejected" | "listing_taken_down" | "check_passed" | "check_failed" | "document_opened" | "report_upheld" | "report_dismissed" | "account_suspended" | "account_restored";
        AuditEvent: {
            id: string;
            action: components["schemas"]["AuditAction"];
            itemId: components["schemas"]["Id"];
            actorId: components["schemas"]["Id"];
            /** @description The actor's current name. The log stores the id. */
            actorName: string;
            revision: number | null;
            reason: string | null;
            createdAt: components["schemas"]["Instant"];
        };
        /** @description Newest first. */
        AuditEvents: components["schemas"]["AuditEvent"][];
        AccountStanding: {
            id: components["schemas"]["Id"];
            displayName: string;
            /** @enum {string} */
            status: "active" | "suspended" | "deleted";
            createdAt: components["schemas"]["Instant"];
            emailConfirmed: boolean;
            verifiedListingCount: number;
            openReportCount: number;
            upheldReportCount: number;
        };
        SuspendedAccount: {
            id: components["schemas"]["Id"];
            displayName: string;
            suspendedAt: components["schemas"]["Instant"];
        };
        /** @description The difference from the last verified version. */
        ListingChanges: {
            /** @description The last verified value of each changed field. */
            previousValues: components["schemas"]["ListingInput"];
            addedPhotos: components["schemas"]["ListingPhoto"][];
            removedPhotos: components["schemas"]["ListingPhoto"][];
            photosReordered: boolean;
        };
        /** @description The price beside comparable verified listings of other providers in the city. */
        PriceIndicator: {
            flagged: boolean;
            /** @enum {string} */
            unit: "person" | "sqm";
            unitPrice: number;
            /** @description Null when there are too few comparable listings. */
            medianUnitPrice: number | null;
            comparableCount: number;
        };
        /** @description The listing's photos that are also on a listing of another account. */
        PhotoIndicator: {
            flagged: boolean;
            matches: {
                photo: components["schemas"]["ListingPhoto"];
                otherPhoto: components["schemas"]["ListingPhoto"];
                otherListing: {
                    id: components["schemas"]["Id"];
                    title: string | null;
                    city: string | null;
                    createdAt: components["schemas"]["Instant"];
                };
            }[];
        };
        PinIndicator: {
            flagged: boolean;
            /** @description From the centroid of the postal code. */
            distanceKm: number;
        };
        /** @description Earlier rejections and takedowns of the provider's listings. */
        RejectionIndicator: {
            flagged: boolean;
            rejectionCount: number;
            latestRejections: components["schemas"]["AuditEvents"];
        };
        /** @description Evidence for the moderator. An indicator is null when the listing lacks its input. */
        RiskIndicators: {
            price: components["schemas"]["PriceIndicator"] | null;
            photos: components["schemas"]["PhotoIndicator"];
            pin: components["schemas"]["PinIndicator"] | null;
            rejections: components["schemas"]["RejectionIndicator"];
        };
        ListingReview: {
            listing: components["schemas"]["Listing"];
            account: components["schemas"]["AccountStanding"];
            changes: components["schemas"]["ListingChanges"] | null;
            riskIndicators: components["schemas"]["RiskIndicators"];
            history: components["schemas"]["AuditEvents"];
            queue: components["schemas"]["QueuePosition"];
            allowedActions: components["schemas"]["ModerationActions"];
        };
        CheckReview: {
            check: components["schemas"]["BackgroundCheck"];
            account: components["schemas"]["AccountStanding"];
            /** @description The owner's other checks that failed. */
            failedCheckCount: number;
            history: components["schemas"]["AuditEvents"];
            queue: components["schemas"]["QueuePosition"];
            allowedActions: components["schemas"]["ModerationActions"];
        };
        ReportedMessage: {
            id: components["schemas"]["Id"];
            senderId: components["schemas"]["Id"];
            /** @description Null after the sender's account is deleted. */
            body: string | null;
            sentAt: components["schemas"]["Instant"];
        };
        ReportReview: {
            report: components["schemas"]["Report"];
            reporterName: string;
            account: components["schemas"]["AccountStanding"];
            listing: components["schemas"]["ListingReference"] | null;
            /** @description A reported message between at most two earlier and two later ones, oldest first. Empty for other targets and once the report is resolved. */
            messages: components["schemas"]["ReportedMessage"][];
            history: components["schemas"]["AuditEvents"];
            queue: components["schemas"]["QueuePosition"];
            allowedActions: components["schemas"]["ModerationActions"];
        };
        AccountReview: {
            account: components["schemas"]["AccountStanding"];
            history: components["schemas"]["AuditEvents"];
            allowedActions: components["schemas"]["ModerationActions"];
        };
    };
    responses: {
        /** @description An error */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
        /** @description The page */
        HtmlPage: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "text/html": string;
            };
        };
        /** @description A page for a failure that the user can act on, and JSON for any other */
        FormError: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
                "text/html": string;
            };
        };
    };
    parameters: {
        Id: components["schemas"]["Id"];
        /** @description The nextCursor of the previous page */
        Cursor: string;
        Limit: number;
        /** @description A repeated key returns what the first request created. Keys last 24 hours. */
        IdempotencyKey: string;
        CityFilter: components["schemas"]["SearchFilter"]["city"];
        KeywordsFilter: components["schemas"]["SearchFilter"]["q"];
        TypesFilter: components["schemas"]["SearchFilter"]["types"];
        AmenitiesFilter: components["schemas"]["SearchFilter"]["amenities"];
        PriceMinFilter: components["schemas"]["SearchFilter"]["priceMin"];
        PriceMaxFilter: components["schemas"]["SearchFilter"]["priceMax"];
        PricePeriodFilter: components["schemas"]["SearchFilter"]["pricePeriod"];
        SizeMinFilter: components["schemas"]["SearchFilter"]["sizeMin"];
        SizeMaxFilter: components["schemas"]["SearchFilter"]["sizeMax"];
        CapacityMinFilter: components["schemas"]["SearchFilter"]["capacityMin"];
        FurnishedFilter: components["schemas"]["SearchFilter"]["furnished"];
        AvailableByFilter: components["schemas"]["SearchFilter"]["availableBy"];
        CenterLatFilter: components["schemas"]["SearchFilter"]["centerLat"];
        CenterLngFilter: components["schemas"]["SearchFilter"]["centerLng"];
        RadiusKmFilter: components["schemas"]["SearchFilter"]["radiusKm"];
        BoundsFilter: components["schemas"]["SearchFilter"]["bounds"];
        UnsubscribeToken: components["schemas"]["Id"];
        UnsubscribeCategory: components["schemas"]["NotificationCategory"];
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The database answers */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getMarket: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The market settings */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Market"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpInput"];
            };
        };
        responses: {
            /** @description The new account's session */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signInWithPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordSignInInput"];
            };
        };
        responses: {
            /** @description A new session */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    requestCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailInput"];
            };
        };
        responses: {
            /** @description The code was sent */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    signInWithCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeSignInInput"];
            };
        };
        responses: {
            /** @description A new session */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetInput"];
            };
        };
        responses: {
            /** @description A new session */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The token was revoked */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    signOutOtherDevices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The other tokens were revoked */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The profile */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account was deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description The updated profile */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    correctEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailInput"];
            };
        };
        responses: {
            /** @description The updated profile */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    confirmEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailConfirmationInput"];
            };
        };
        responses: {
            /** @description The updated profile */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChangeInput"];
            };
        };
        responses: {
            /** @description The updated profile */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    searchPlaces: {
        parameters: {
            query: {
                q: components["schemas"]["PlaceQuery"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The best matches, best first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Place"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listCities: {
        parameters: {
            query?: {
                /** @description Matched like the text of GET /places. */
                q?: components["schemas"]["PlaceQuery"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Cities by listing count, then by population. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["City"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    searchListings: {
        parameters: {
            query?: {
                city?: components["parameters"]["CityFilter"];
                q?: components["parameters"]["KeywordsFilter"];
                types?: components["parameters"]["TypesFilter"];
                amenities?: components["parameters"]["AmenitiesFilter"];
                priceMin?: components["parameters"]["PriceMinFilter"];
                priceMax?: components["parameters"]["PriceMaxFilter"];
                pricePeriod?: components["parameters"]["PricePeriodFilter"];
                sizeMin?: components["parameters"]["SizeMinFilter"];
                sizeMax?: components["parameters"]["SizeMaxFilter"];
                capacityMin?: components["parameters"]["CapacityMinFilter"];
                furnished?: components["parameters"]["FurnishedFilter"];
                availableBy?: components["parameters"]["AvailableByFilter"];
                centerLat?: components["parameters"]["CenterLatFilter"];
                centerLng?: components["parameters"]["CenterLngFilter"];
                radiusKm?: components["parameters"]["RadiusKmFilter"];
                bounds?: components["parameters"]["BoundsFilter"];
                /** @description Defaults to distance when a center is set, and otherwise to newest. */
                sort?: components["schemas"]["ListingSort"];
                /** @description The nextCursor of the previous page */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of matches. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ListingCard"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createListing: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. Keys last 24 hours. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ListingInput"];
            };
        };
        responses: {
            /** @description The new draft. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getListingMap: {
        parameters: {
            query: {
                city?: components["parameters"]["CityFilter"];
                q?: components["parameters"]["KeywordsFilter"];
                types?: components["parameters"]["TypesFilter"];
                amenities?: components["parameters"]["AmenitiesFilter"];
                priceMin?: components["parameters"]["PriceMinFilter"];
                priceMax?: components["parameters"]["PriceMaxFilter"];
                pricePeriod?: components["parameters"]["PricePeriodFilter"];
                sizeMin?: components["parameters"]["SizeMinFilter"];
                sizeMax?: components["parameters"]["SizeMaxFilter"];
                capacityMin?: components["parameters"]["CapacityMinFilter"];
                furnished?: components["parameters"]["FurnishedFilter"];
                availableBy?: components["parameters"]["AvailableByFilter"];
                centerLat?: components["parameters"]["CenterLatFilter"];
                centerLng?: components["parameters"]["CenterLngFilter"];
                radiusKm?: components["parameters"]["RadiusKmFilter"];
                bounds: components["schemas"]["SearchFilter"]["bounds"];
                /** @description Ignored, so that a client can send the query of GET /listings unchanged. */
                sort?: components["schemas"]["ListingSort"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every match, either as a pin or inside one cluster. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingMap"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSearchSummary: {
        parameters: {
            query?: {
                city?: components["parameters"]["CityFilter"];
                q?: components["parameters"]["KeywordsFilter"];
                types?: components["parameters"]["TypesFilter"];
                amenities?: components["parameters"]["AmenitiesFilter"];
                priceMin?: components["parameters"]["PriceMinFilter"];
                priceMax?: components["parameters"]["PriceMaxFilter"];
                pricePeriod?: components["parameters"]["PricePeriodFilter"];
                sizeMin?: components["parameters"]["SizeMinFilter"];
                sizeMax?: components["parameters"]["SizeMaxFilter"];
                capacityMin?: components["parameters"]["CapacityMinFilter"];
                furnished?: components["parameters"]["FurnishedFilter"];
                availableBy?: components["parameters"]["AvailableByFilter"];
                centerLat?: components["parameters"]["CenterLatFilter"];
                centerLng?: components["parameters"]["CenterLngFilter"];
                radiusKm?: components["parameters"]["RadiusKmFilter"];
                bounds?: components["parameters"]["BoundsFilter"];
                includeHistogram?: boolean;
                /** @description Ignored, so that a client can send the query of GET /listings unchanged. */
                sort?: components["schemas"]["ListingSort"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The count, with the price histogram on request. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSharePage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The page, with Open Graph tags and the link floorlark://listings/{id}. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description A page that says the space is not available. */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    importListings: {
        parameters: {
            query?: {
                /** @description Returns what the import would do, and stores nothing. */
                dryRun?: boolean;
            };
            header?: {
                /** @description A repeated key returns what the first request created. Keys last 24 hours. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ImportUpload"];
            };
        };
        responses: {
            /** @description The outcome of each row */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    exportListings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The CSV file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The listing */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The draft is deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateListing: {
        parameters: {
            query?: {
                /** @description Returns the listing as the edit would leave it, and stores nothing. */
                dryRun?: boolean;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ListingInput"];
            };
        };
        responses: {
            /** @description The edited listing */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadListingPhoto: {
        parameters: {
            query?: {
                /** @description Stores the photo and leaves the listing unchanged until an edit names the photo in photoIds. A photo that no edit names is deleted after 30 days. */
                detached?: boolean;
            };
            header?: {
                /** @description A repeated key returns what the first request created. Keys last 24 hours. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ListingPhotoUpload"];
            };
        };
        responses: {
            /** @description The re-encoded photo */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingPhoto"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    submitListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The pending listing */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    archiveListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** @default false */
                    cancelAcceptedViewings?: boolean;
                };
            };
        };
        responses: {
            /** @description The archived listing */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    duplicateListing: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. Keys last 24 hours. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The new draft */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listOwnListings: {
        parameters: {
            query?: {
                q?: components["schemas"]["OwnListingSearchText"];
                status?: components["schemas"]["ListingStatus"];
                /** @description When true, leaves out the listings that have no photo. */
                hasPhotos?: boolean;
                /** @description The nextCursor of the previous page */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of listings */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Listing"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    countOwnListings: {
        parameters: {
            query?: {
                q?: components["schemas"]["OwnListingSearchText"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The number of listings in each status */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingStatusCounts"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    selectOwnListings: {
        parameters: {
            query?: {
                q?: components["schemas"]["OwnListingSearchText"];
                status?: components["schemas"]["ListingStatus"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The matching listings */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: components["schemas"]["Id"];
                            status: components["schemas"]["ListingStatus"];
                            allowedActions: components["schemas"]["ListingAction"][];
                        }[];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    submitListingBatch: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ListingBatch"];
            };
        };
        responses: {
            /** @description The outcome for each listing */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingBatchResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewListingArchive: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ListingBatch"];
            };
        };
        responses: {
            /** @description What archiving these listings affects */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        pendingRequestCount: number;
                        acceptedViewingCount: number;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    archiveListingBatch: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    listingIds: components["schemas"]["ListingBatchIds"];
                    /** @default false */
                    cancelAcceptedViewings?: boolean;
                };
            };
        };
        responses: {
            /** @description The outcome for each listing */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingBatchResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    replaceListingBatchPhotos: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    listingIds: components["schemas"]["ListingBatchIds"];
                    photoIds: components["schemas"]["ListingPhotoIds"];
                };
            };
        };
        responses: {
            /** @description The outcome for each listing */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingBatchResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listFavourites: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of saved listings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Favourite"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listFavouriteIds: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The ids, from which the app draws the heart on every card. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FavouriteIds"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    addFavourite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Saved, now or earlier. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    removeFavourite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Removed, or never saved. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateFavourite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                listingId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FavouriteUpdate"];
            };
        };
        responses: {
            /** @description The saved listing. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Favourite"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listSavedSearches: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The saved searches. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedSearchList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createSavedSearch: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. Keys last 24 hours. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SavedSearchInput"];
            };
        };
        responses: {
            /** @description The caller's existing saved search with the same filter. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedSearch"];
                };
            };
            /** @description The new saved search. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedSearch"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteSavedSearch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateSavedSearch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SavedSearchUpdate"];
            };
        };
        responses: {
            /** @description The saved search. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedSearch"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    openSavedSearch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The saved search. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedSearch"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getScreeningProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The profile. Its fields are null until they are saved. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScreeningProfile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    saveScreeningProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScreeningProfileInput"];
            };
        };
        responses: {
            /** @description The saved profile */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScreeningProfile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    submitBackgroundCheck: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. Keys last 24 hours. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["BackgroundCheckInput"];
            };
        };
        responses: {
            /** @description The submitted check */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BackgroundCheck"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getCheckDocument: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The document, as an attachment */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": unknown;
                    "image/jpeg": unknown;
                    "image/png": unknown;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listViewingRequests: {
        parameters: {
            query?: {
                /** @description Defaults to seeker. */
                role?: components["schemas"]["ViewingRole"];
                /** @description The nextCursor of the previous page */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of requests */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ViewingRequest"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createViewingRequest: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. Keys last 24 hours. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ViewingRequestInput"];
            };
        };
        responses: {
            /** @description The caller's pending or accepted request for this listing, unchanged */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ViewingRequest"];
                };
            };
            /** @description The new request */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ViewingRequest"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getViewingSummary: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The count */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ViewingSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    findOverlappingSlots: {
        parameters: {
            query: {
                slots: components["schemas"]["ViewingSlots"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The overlapping slots */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        overlappingSlots: components["schemas"]["Instant"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getViewingRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The request */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ViewingRequest"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateViewingRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ViewingRequestUpdate"];
            };
        };
        responses: {
            /** @description The updated request */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ViewingRequest"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    requestBackgroundCheck: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The updated request */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ViewingRequest"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    rateViewing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ViewingRatingInput"];
            };
        };
        responses: {
            /** @description The updated request */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ViewingRequest"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listConversations: {
        parameters: {
            query?: {
                /** @description When true, only conversations with unread messages. */
                unread?: boolean;
                listingId?: components["schemas"]["Id"];
                /** @description The nextCursor of the previous page */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of conversations. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getInboxSummary: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The count for the Inbox badge. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InboxSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listInboxListings: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of the listings by which a provider can filter the inbox. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InboxListingPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getThread: {
        parameters: {
            query?: {
                conversationId?: components["schemas"]["Id"];
                listingId?: components["schemas"]["Id"];
                viewingRequestId?: components["schemas"]["Id"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The thread. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listMessages: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of messages. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of notifications */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getNotificationSummary: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The unread count */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    markNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    ids?: components["schemas"]["Id"][];
                };
            };
        };
        responses: {
            /** @description The notifications are read */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getOpenAppPage: {
        parameters: {
            query: {
                type: components["schemas"]["NotificationTargetType"];
                id?: components["schemas"]["Id"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The page */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. Keys last 24 hours. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportInput"];
            };
        };
        responses: {
            /** @description The open report */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listBlockedUsers: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of blocked users */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["BlockedUser"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    blockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user is blocked */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    unblockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The caller no longer blocks the user */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listModerationQueue: {
        parameters: {
            query?: {
                /** @description Defaults to listing. */
                itemType?: components["schemas"]["QueueItemType"];
                /** @description The nextCursor of the previous page */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of the queue */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: (components["schemas"]["QueuedListing"] | components["schemas"]["QueuedCheck"] | components["schemas"]["QueuedReport"])[];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getModerationCounts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The item count per queue */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QueueCounts"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    verifyModerationItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    revision?: components["schemas"]["ReviewedRevision"];
                };
            };
        };
        responses: {
            /** @description The decided item */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DecidedItem"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    rejectModerationItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    revision?: components["schemas"]["ReviewedRevision"];
                    reason: components["schemas"]["DecisionReason"];
                };
            };
        };
        responses: {
            /** @description The decided item */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DecidedItem"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getListingReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The review */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingReview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    takeDownListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SanctionInput"];
            };
        };
        responses: {
            /** @description The rejected listing */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getCheckReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The review */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckReview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getReportReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The review */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportReview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    resolveReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    status: "upheld" | "dismissed";
                };
            };
        };
        responses: {
            /** @description The resolved report */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getAccountReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The review */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountReview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    suspendAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SanctionInput"];
            };
        };
        responses: {
            /** @description The account is suspended */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    restoreAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account is active */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listSuspendedAccounts: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of suspended accounts */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["SuspendedAccount"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTermsPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["HtmlPage"];
            default: components["responses"]["Error"];
        };
    };
    getPrivacyPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["HtmlPage"];
            default: components["responses"]["Error"];
        };
    };
    getDeletionPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["HtmlPage"];
            default: components["responses"]["Error"];
        };
    };
    requestDeletionCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": {
                    email: string;
                };
            };
        };
        responses: {
            200: components["responses"]["HtmlPage"];
            default: components["responses"]["FormError"];
        };
    };
    deleteAccountWithCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": {
                    email: string;
                    code: string;
                };
            };
        };
        responses: {
            200: components["responses"]["HtmlPage"];
            default: components["responses"]["FormError"];
        };
    };
    getUnsubscribePage: {
        parameters: {
            query: {
                token: components["parameters"]["UnsubscribeToken"];
                category: components["parameters"]["UnsubscribeCategory"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["HtmlPage"];
            default: components["responses"]["Error"];
        };
    };
    unsubscribeFromCategory: {
        parameters: {
            query: {
                token: components["parameters"]["UnsubscribeToken"];
                category: components["parameters"]["UnsubscribeCategory"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["HtmlPage"];
            default: components["responses"]["FormError"];
        };
    };
}
