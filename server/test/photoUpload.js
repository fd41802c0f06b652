const { randomUUID } = require("node:crypto");
const { createImage } = require("./factories/listings");

/**
 * Uploads a photo to `listing`, and resolves with the response.
 * @param {import("supertest").Agent} agent
 * @param {{id: string}} listing
 * @param {{content?: Buffer, detached?: boolean, idempotencyKey?: string}} [options] The default
 *   content is a small JPEG.
 */
async function uploadPhoto(agent, listing, options = {}) {
  const { detached = false, idempotencyKey = randomUUID() } = options;
  const content = options.content ?? (await createImage().jpeg().toBuffer());
  return agent
    .post(`/listings/${listing.id}/photos`)
    .query({ detached })
    .set("Idempotency-Key", idempotencyKey)
    .attach("photo", content, "photo.jpg");
}

module.exports = { uploadPhoto };
