// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export const ENUMS = {
  "ListingType": [
    "private_office",
    "team_office",
    "desk",
    "desk_sublet",
    "coworking",
    "studio",
    "other"
  ],
  "PricePeriod": [
    "hour",
    "day",
    "month"
  ],
  "ListingStatus": [
    "draft",
    "pending",
    "verified",
    "rejected",
    "archived"
  ],
  "Amenity": [
    "wifi",
    "pet_friendly",
    "meeting_rooms",
    "phone_booths",
    "kitchen",
    "coffee",
    "printing",
    "reception",
    "mail_handling",
    "access_24_7",
    "air_conditioning",
    "natural_light",
    "parking",
    "bike_storage",
    "showers",
    "wheelchair_accessible",
    "outdoor_space",
    "cleaning"
  ],
  "ProfileRole": [
    "member",
    "moderator"
  ],
  "Units": [
    "metric",
    "imperial"
  ],
  "PlaceKind": [
    "city",
    "district",
    "postal_code"
  ],
  "ListingSort": [
    "newest",
    "price",
    "size",
    "distance"
  ],
  "RelaxedFilter": [
    "area",
    "q",
    "types",
    "price",
    "size",
    "capacityMin",
    "furnished",
    "availableBy",
    "amenity"
  ],
  "PerPersonListingType": [
    "desk",
    "desk_sublet",
    "coworking"
  ],
  "ListingAction": [
    "edit",
    "submit",
    "relist",
    "archive",
    "duplicate",
    "delete",
    "save",
    "request_viewing",
    "chat",
    "call",
    "report"
  ],
  "ListingAvailability": [
    "available",
    "updating",
    "unavailable"
  ],
  "CheckStatus": [
    "not_started",
    "submitted",
    "passed",
    "failed"
  ],
  "CheckDocumentType": [
    "application/pdf",
    "image/jpeg",
    "image/png"
  ],
  "ViewingRole": [
    "seeker",
    "provider"
  ],
  "ViewingStatus": [
    "pending",
    "accepted",
    "declined",
    "cancelled",
    "expired",
    "completed"
  ],
  "ViewingAction": [
    "accept",
    "decline",
    "cancel",
    "change_consent",
    "request_check",
    "add_to_calendar",
    "rate",
    "chat"
  ],
  "ChatRestriction": [
    "recipient_deleted",
    "recipient_suspended",
    "user_blocked",
    "listing_unavailable"
  ],
  "NotificationCategory": [
    "viewings",
    "messages",
    "listings",
    "savedSearches"
  ],
  "NotificationTargetType": [
    "listing",
    "myListings",
    "viewingRequest",
    "conversation",
    "screening",
    "savedSearch",
    "report"
  ],
  "ReportTargetType": [
    "listing",
    "user",
    "message"
  ],
  "ReportReason": [
    "scam",
    "spam",
    "abuse",
    "inaccurate",
    "other"
  ],
  "ReportStatus": [
    "open",
    "upheld",
    "dismissed"
  ],
  "QueueItemType": [
    "listing",
    "check",
    "report"
  ],
  "ModerationAction": [
    "verify",
    "reject",
    "take_down",
    "resolve",
    "suspend",
    "restore"
  ],
  "AuditAction": [
    "listing_verified",
    "listing_rejected",
    "listing_taken_down",
    "check_passed",
    "check_failed",
    "document_opened",
    "report_upheld",
    "report_dismissed",
    "account_suspended",
    "account_restored"
  ]
};

export const LIMITS = {
  "Id": {
    "maxLength": 36
  },
  "CalendarDate": {
    "pattern": "^[12]"
  },
  "UploadedFile": {
    "maxBytes": 10485760
  },
  "EmailAddress": {
    "maxLength": 254,
    "pattern": "^\\s*[\\w.!#$%&'*+/=?^`{|}~-]+@[A-Za-z0-9-]+(\\.[A-Za-z0-9-]+)+\\s*$"
  },
  "NewPassword": {
    "minLength": 8,
    "maxLength": 72
  },
  "DisplayName": {
    "minLength": 1,
    "maxLength": 80
  },
  "OneTimeCode": {
    "pattern": "^[0-9]+$",
    "minLength": 6,
    "maxLength": 6,
    "lifetimeMinutes": 10
  },
  "Profile": {
    "id": {
      "maxLength": 36
    }
  },
  "ProfileUpdate": {
    "displayName": {
      "minLength": 1,
      "maxLength": 80
    },
    "phone": {
      "maxLength": 32
    }
  },
  "SignUpInput": {
    "email": {
      "maxLength": 254,
      "pattern": "^\\s*[\\w.!#$%&'*+/=?^`{|}~-]+@[A-Za-z0-9-]+(\\.[A-Za-z0-9-]+)+\\s*$"
    },
    "password": {
      "minLength": 8,
      "maxLength": 72
    },
    "displayName": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "PasswordSignInInput": {
    "email": {
      "maxLength": 254,
      "pattern": "^\\s*[\\w.!#$%&'*+/=?^`{|}~-]+@[A-Za-z0-9-]+(\\.[A-Za-z0-9-]+)+\\s*$"
    },
    "password": {
      "minLength": 1
    }
  },
  "EmailInput": {
    "email": {
      "maxLength": 254,
      "pattern": "^\\s*[\\w.!#$%&'*+/=?^`{|}~-]+@[A-Za-z0-9-]+(\\.[A-Za-z0-9-]+)+\\s*$"
    }
  },
  "CodeSignInInput": {
    "email": {
      "maxLength": 254,
      "pattern": "^\\s*[\\w.!#$%&'*+/=?^`{|}~-]+@[A-Za-z0-9-]+(\\.[A-Za-z0-9-]+)+\\s*$"
    },
    "code": {
      "pattern": "^[0-9]+$",
      "minLength": 6,
      "maxLength": 6,
      "lifetimeMinutes": 10
    }
  },
  "PasswordResetInput": {
    "email": {
      "maxLength": 254,
      "pattern": "^\\s*[\\w.!#$%&'*+/=?^`{|}~-]+@[A-Za-z0-9-]+(\\.[A-Za-z0-9-]+)+\\s*$"
    },
    "code": {
      "pattern": "^[0-9]+$",
      "minLength": 6,
      "maxLength": 6,
      "lifetimeMinutes": 10
    },
    "password": {
      "minLength": 8,
      "maxLength": 72
    }
  },
  "EmailConfirmationInput": {
    "code": {
      "pattern": "^[0-9]+$",
      "minLength": 6,
      "maxLength": 6,
      "lifetimeMinutes": 10
    }
  },
  "PasswordChangeInput": {
    "currentPassword": {
      "minLength": 1
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 72
    }
  },
  "PlaceQuery": {
    "maxLength": 100
  },
  "SearchFilter": {
    "city": {
      "minLength": 1,
      "maxLength": 200
    },
    "q": {
      "maxLength": 100
    },
    "types": {
      "maxItems": 20
    },
    "amenities": {
      "maxItems": 40
    },
    "priceMin": {
      "minimum": 0,
      "maximum": 10000000000
    },
    "priceMax": {
      "minimum": 0,
      "maximum": 10000000000
    },
    "sizeMin": {
      "minimum": 0,
      "maximum": 1000000
    },
    "sizeMax": {
      "minimum": 0,
      "maximum": 1000000
    },
    "capacityMin": {
      "minimum": 1,
      "maximum": 1000
    },
    "availableBy": {
      "pattern": "^[12]"
    },
    "centerLat": {
      "minimum": -90,
      "maximum": 90
    },
    "centerLng": {
      "minimum": -180,
      "maximum": 180
    },
    "radiusKm": {
      "minimum": 1,
      "maximum": 50
    },
    "bounds": {
      "minItems": 4,
      "maxItems": 4
    }
  },
  "ListingCard": {
    "id": {
      "maxLength": 36
    }
  },
  "MapPin": {
    "id": {
      "maxLength": 36
    }
  },
  "MapCluster": {
    "bounds": {
      "minItems": 4,
      "maxItems": 4
    }
  },
  "ListingExtent": {
    "minItems": 4,
    "maxItems": 4
  },
  "ListingMap": {
    "pins": {
      "maxItems": 300
    }
  },
  "PriceHistogram": {
    "buckets": {
      "maxItems": 24
    }
  },
  "SearchSummary": {
    "bounds": {
      "minItems": 4,
      "maxItems": 4
    }
  },
  "ImportUpload": {
    "maxBytes": 5242880,
    "maxExpandedBytes": 26214400,
    "maxRows": 1000
  },
  "ListingInput": {
    "title": {
      "maxLength": 80,
      "minLengthOnSubmit": 5
    },
    "description": {
      "maxLength": 3000,
      "minLengthOnSubmit": 30
    },
    "address": {
      "maxLength": 200
    },
    "postalCode": {
      "maxLength": 20
    },
    "district": {
      "maxLength": 80
    },
    "lat": {
      "minimum": -90,
      "maximum": 90,
      "warningDistanceKm": 50
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "price": {
      "minimum": 0.01,
      "maximum": 99999999
    },
    "deposit": {
      "minimum": 0,
      "maximum": 99999999
    },
    "minimumTermMonths": {
      "minimum": 1,
      "maximum": 120
    },
    "sizeSqm": {
      "minimum": 1,
      "maximum": 100000
    },
    "capacity": {
      "minimum": 1,
      "maximum": 1000
    },
    "availableFrom": {
      "pattern": "^[12]"
    },
    "externalId": {
      "maxLength": 64
    },
    "photoIds": {
      "maxItems": 15
    }
  },
  "ListingPhotoIds": {
    "maxItems": 15
  },
  "ListingPhotoUpload": {
    "maxPixels": 100000000,
    "storedSidePixels": 1600,
    "photo": {
      "maxBytes": 10485760
    }
  },
  "ListingPhoto": {
    "id": {
      "maxLength": 36
    }
  },
  "ListingProvider": {
    "id": {
      "maxLength": 36
    }
  },
  "Listing": {
    "id": {
      "maxLength": 36
    },
    "providerId": {
      "maxLength": 36
    },
    "availableFrom": {
      "pattern": "^[12]"
    },
    "conversationId": {
      "maxLength": 36
    }
  },
  "ListingReference": {
    "id": {
      "maxLength": 36
    }
  },
  "OwnListingSearchText": {
    "maxLength": 100
  },
  "ListingBatchIds": {
    "minItems": 1,
    "maxItems": 1000
  },
  "ListingBatch": {
    "listingIds": {
      "minItems": 1,
      "maxItems": 1000
    }
  },
  "Favourite": {
    "listingId": {
      "maxLength": 36
    }
  },
  "FavouriteIds": {
    "listingIds": {
      "maxItems": 1000
    }
  },
  "FavouriteUpdate": {
    "note": {
      "maxLength": 500
    }
  },
  "SavedSearchName": {
    "minLength": 1,
    "maxLength": 80,
    "pattern": "\\S"
  },
  "SavedSearchInput": {
    "name": {
      "minLength": 1,
      "maxLength": 80,
      "pattern": "\\S"
    },
    "placeLabel": {
      "maxLength": 200
    }
  },
  "SavedSearchUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 80,
      "pattern": "\\S"
    }
  },
  "SavedSearch": {
    "id": {
      "maxLength": 36
    }
  },
  "SavedSearchList": {
    "items": {
      "maxItems": 20
    }
  },
  "CheckDocumentType": {
    "retentionDays": 30
  },
  "BackgroundCheckInput": {
    "document": {
      "maxBytes": 10485760
    }
  },
  "BackgroundCheck": {
    "userId": {
      "maxLength": 36
    },
    "id": {
      "maxLength": 36
    },
    "documentType": {
      "retentionDays": 30
    }
  },
  "ScreeningProfileInput": {
    "companyName": {
      "maxLength": 100
    },
    "jobTitle": {
      "maxLength": 100
    },
    "teamSize": {
      "minimum": 1,
      "maximum": 1000
    },
    "intendedUse": {
      "maxLength": 500
    },
    "moveInDate": {
      "pattern": "^[12]"
    },
    "monthlyBudget": {
      "minimum": 1,
      "maximum": 100000000
    },
    "referencesCount": {
      "minimum": 0,
      "maximum": 99
    }
  },
  "ScreeningProfile": {
    "moveInDate": {
      "pattern": "^[12]"
    }
  },
  "ScreeningSummary": {
    "moveInDate": {
      "pattern": "^[12]"
    }
  },
  "ViewingSlots": {
    "minItems": 1,
    "maxItems": 3,
    "minNoticeHours": 2,
    "maxAdvanceDays": 60,
    "durationMinutes": 30
  },
  "ViewingRequestInput": {
    "listingId": {
      "maxLength": 36
    },
    "slots": {
      "minItems": 1,
      "maxItems": 3,
      "minNoticeHours": 2,
      "maxAdvanceDays": 60,
      "durationMinutes": 30
    },
    "teamSize": {
      "minimum": 1,
      "maximum": 1000
    },
    "message": {
      "maxLength": 500
    }
  },
  "ViewingRequestUpdate": {
    "declineReason": {
      "maxLength": 500
    },
    "cancelReason": {
      "maxLength": 500
    }
  },
  "ViewingRatingInput": {
    "rating": {
      "minimum": 1,
      "maximum": 5
    }
  },
  "ViewingRequest": {
    "id": {
      "maxLength": 36
    },
    "listingId": {
      "maxLength": 36
    },
    "seekerId": {
      "maxLength": 36
    },
    "slots": {
      "minItems": 1,
      "maxItems": 3,
      "minNoticeHours": 2,
      "maxAdvanceDays": 60,
      "durationMinutes": 30
    }
  },
  "Message": {
    "id": {
      "maxLength": 36
    },
    "conversationId": {
      "maxLength": 36
    },
    "sequence": {
      "minimum": 1,
      "maximum": 2147483647
    },
    "senderId": {
      "maxLength": 36
    },
    "clientId": {
      "maxLength": 36
    }
  },
  "MessageSequence": {
    "minimum": 1,
    "maximum": 2147483647
  },
  "ChatParty": {
    "id": {
      "maxLength": 36
    }
  },
  "Conversation": {
    "id": {
      "maxLength": 36
    },
    "listingId": {
      "maxLength": 36
    },
    "seekerId": {
      "maxLength": 36
    },
    "providerId": {
      "maxLength": 36
    }
  },
  "InboxSummary": {
    "unreadConversationCount": {
      "maximum": 100
    }
  },
  "Thread": {
    "conversationId": {
      "maxLength": 36
    }
  },
  "ThreadViewingRequest": {
    "id": {
      "maxLength": 36
    }
  },
  "MessageSendPayload": {
    "clientId": {
      "maxLength": 36
    },
    "conversationId": {
      "maxLength": 36
    },
    "listingId": {
      "maxLength": 36
    },
    "viewingRequestId": {
      "maxLength": 36
    },
    "body": {
      "minLength": 1,
      "maxLength": 2000,
      "pattern": "^(?=\\s*\\S)[^\\u0000]*$"
    }
  },
  "MessageAckPayload": {
    "clientId": {
      "maxLength": 36
    },
    "id": {
      "maxLength": 36
    },
    "conversationId": {
      "maxLength": 36
    },
    "sequence": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "ReadPayload": {
    "conversationId": {
      "maxLength": 36
    },
    "sequence": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "MessageReadPayload": {
    "conversationId": {
      "maxLength": 36
    },
    "readerId": {
      "maxLength": 36
    },
    "sequence": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "Notification": {
    "id": {
      "maxLength": 36
    }
  },
  "ReportInput": {
    "targetId": {
      "maxLength": 36
    },
    "details": {
      "maxLength": 1000
    }
  },
  "Report": {
    "id": {
      "maxLength": 36
    },
    "targetId": {
      "maxLength": 36
    }
  },
  "BlockedUser": {
    "id": {
      "maxLength": 36
    }
  },
  "QueuedListing": {
    "id": {
      "maxLength": 36
    }
  },
  "QueuedCheck": {
    "id": {
      "maxLength": 36
    },
    "documentType": {
      "retentionDays": 30
    }
  },
  "QueuedReport": {
    "id": {
      "maxLength": 36
    },
    "targetId": {
      "maxLength": 36
    }
  },
  "QueuePosition": {
    "nextItemId": {
      "maxLength": 36
    }
  },
  "ReviewedRevision": {
    "minimum": 0
  },
  "DecisionReason": {
    "minLength": 1,
    "maxLength": 500
  },
  "SanctionInput": {
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "DecidedItem": {
    "userId": {
      "maxLength": 36
    },
    "id": {
      "maxLength": 36
    },
    "documentType": {
      "retentionDays": 30
    }
  },
  "AuditEvent": {
    "itemId": {
      "maxLength": 36
    },
    "actorId": {
      "maxLength": 36
    }
  },
  "AccountStanding": {
    "id": {
      "maxLength": 36
    }
  },
  "SuspendedAccount": {
    "id": {
      "maxLength": 36
    }
  },
  "ReportedMessage": {
    "id": {
      "maxLength": 36
    },
    "senderId": {
      "maxLength": 36
    }
  }
};
