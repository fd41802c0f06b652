const { formatPhone } = require("../domain/accountFields");

/** Serializes a profile for its owner. Other users never receive this shape. */
function serializeProfile(profile, { countryCode }) {
  return {
    id: profile.id,
    email: profile.email,
    emailConfirmed: profile.emailConfirmedAt !== null,
    hasPassword: profile.passwordHash !== null,
    displayName: profile.displayName,
    phone: profile.phone,
    formattedPhone: profile.phone && formatPhone(profile.phone, countryCode),
    showPhone: profile.showPhone,
    role: profile.role,
    units: profile.units,
    notificationSettings: profile.notificationSettings,
    createdAt: profile.createdAt,
  };
}

function serializeSession({ token, profile, credentialsRevoked }, config) {
  return { token, profile: serializeProfile(profile, config), credentialsRevoked };
}

module.exports = { serializeProfile, serializeSession };
