const { createImage } = require("./factories/listings");

/** Uploads a small JPEG to `listing` with a supertest agent, and resolves with the response. */
async function uploadPhoto(agent, listing) {
  const image = await createImage().jpeg().toBuffer();
  return agent.post(`/listings/${listing.id}/photos`).attach("photo", image, "photo.jpg");
}

module.exports = { uploadPhoto };
