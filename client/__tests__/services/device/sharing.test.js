import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { shareFile, shareText } from "../../../src/services/device/sharing";

// jest-expo replaces expo-file-system's native module with an in-memory file system.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const INVITATION = { name: "viewing.ics", mimeType: "text/calendar", content: "BEGIN:VCALENDAR" };

function getLastSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test("shares text through the system sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const content = { title: "Corner loft", message: "https://example.com/share/1" };

  await shareText(content);

  expect(Share.share).toHaveBeenCalledWith(content, expect.anything());
});

test("shares text content as a file", async () => {
  await shareFile(INVITATION);

  expect(await getLastSharedFile().text()).toBe("BEGIN:VCALENDAR");
});

test("shares binary content as a file", async () => {
  await shareFile({
    name: "id.pdf",
    mimeType: "application/pdf",
    content: Uint8Array.of(0, 255).buffer,
  });

  expect([...(await getLastSharedFile().bytes())]).toEqual([0, 255]);
});

test("deletes the previously shared file", async () => {
  await shareFile({ ...INVITATION, name: "first.ics" });
  const firstFile = getLastSharedFile();

  await shareFile(INVITATION);

  expect(firstFile.exists).toBe(false);
});

test("rejects when the share sheet cannot open", async () => {
  shareAsync.mockRejectedValueOnce(new Error("Another share request is being processed"));

  await expect(shareFile(INVITATION)).rejects.toMatchObject({ code: "sharing_unavailable" });
});
