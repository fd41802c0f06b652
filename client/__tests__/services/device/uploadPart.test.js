import { createUploadPart } from "../../../src/services/device/uploadPart";

test("uses the field names of React Native's FormData", async () => {
  const file = { uri: "file:///a.jpg", name: "a.jpg", mimeType: "image/jpeg", sizeBytes: 2048 };

  expect(await createUploadPart(file)).toEqual({
    uri: "file:///a.jpg",
    name: "a.jpg",
    type: "image/jpeg",
  });
});
