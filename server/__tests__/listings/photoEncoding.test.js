const sharp = require("sharp");
const { encodePhoto } = require("../../services/photos/photoEncoding");
const { createImage } = require("../../test/factories/listings");

async function readEncodedMetadata(source, outputName = "image") {
  const outputs = await encodePhoto(await source.toBuffer());
  return sharp(outputs[outputName]).metadata();
}

test("scales the longest side down to 1600 px", async () => {
  const source = createImage({ width: 2000, height: 4000 }).jpeg();

  expect(await readEncodedMetadata(source)).toMatchObject({ width: 800, height: 1600 });
});

test("does not enlarge a small photo", async () => {
  const source = createImage({ width: 640, height: 480 }).jpeg();

  expect(await readEncodedMetadata(source)).toMatchObject({ width: 640, height: 480 });
});

test("makes a card-size thumbnail", async () => {
  const source = createImage({ width: 1600, height: 1200 }).jpeg();

  expect(await readEncodedMetadata(source, "thumbnail")).toMatchObject({ width: 720, height: 540 });
});

test("turns a photo upright by its EXIF orientation", async () => {
  const source = createImage({ width: 3200, height: 1600 }).withMetadata({ orientation: 6 }).jpeg();

  expect(await readEncodedMetadata(source)).toMatchObject({ width: 800, height: 1600 });
});

test("removes EXIF and GPS data", async () => {
  const source = createImage().withExif({ IFD3: { GPSLatitude: "40/1 44/1 26/1" } });

  expect(await readEncodedMetadata(source.jpeg())).not.toHaveProperty("exif");
});

test.each(["png", "webp"])("converts %s to JPEG", async (format) => {
  const source = createImage().toFormat(format);

  expect(await readEncodedMetadata(source)).toMatchObject({ format: "jpeg" });
});

test.each([
  ["text", "not an image"],
  ["SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="64" height="48"/>'],
])("refuses %s", async (_name, content) => {
  await expect(encodePhoto(Buffer.from(content))).rejects.toMatchObject({
    fields: { photo: "photo_unreadable" },
  });
});

test("refuses a truncated JPEG", async () => {
  const content = await createImage({ width: 1600, height: 1200 }).jpeg().toBuffer();

  await expect(encodePhoto(content.subarray(0, content.length / 2))).rejects.toMatchObject({
    fields: { photo: "photo_unreadable" },
  });
});

test("refuses more than 100 megapixels", async () => {
  const content = await createImage({ width: 10_001, height: 10_000 })
    .jpeg({ optimizeCoding: false })
    .toBuffer();

  await expect(encodePhoto(content)).rejects.toMatchObject({
    fields: { photo: "photo_too_many_pixels" },
  });
});
