import { getDocumentAsync } from "expo-document-picker";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { cameraPermission, microphonePermission, recordings } from "../support/fake-camera";
import { locationPermission } from "../support/fake-location";
import { advanceTime, openForm, readStoredItems, submitAndGetAnswers } from "../support/fill-form";
import { pressButton } from "../support/render-app";

const mockIsImageDecoded = jest.fn();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("react-native-svg", () => {
  const svg = jest.requireActual("react-native-svg");
  class Svg extends svg.Svg {
    toDataURL = (callback) => {
      const [background] = this.props.children;
      callback(background && mockIsImageDecoded() ? "withImage" : "strokesOnly");
    };
  }
  return { ...svg, __esModule: true, default: Svg, Svg };
});

const PHOTO = { key: "photos", type: "photo", label: "Gate" };
const VIDEO = { key: "clip", type: "video", label: "Gate" };
const GPS = { key: "location", type: "gps", label: "Gate" };

beforeEach(() => {
  mockIsImageDecoded.mockReset().mockReturnValue(true);
});

async function drawStroke(label) {
  const area = await screen.findByLabelText(label);
  await act(async () => {
    area.props.onResponderGrant({
      nativeEvent: { pageX: 10, pageY: 10, locationX: 10, locationY: 10 },
    });
    area.props.onResponderMove({ nativeEvent: { pageX: 80, pageY: 40 } });
    area.props.onResponderRelease();
  });
}

async function takePhotos(count) {
  await pressButton("Add a photo: Gate");
  for (let index = 0; index < count; index++) await pressButton("Take photo");
}

describe.each([
  ["location", locationPermission, GPS, "Record location: Gate"],
  ["camera", cameraPermission, PHOTO, "Add a photo: Gate"],
  ["microphone", microphonePermission, VIDEO, "Add a video: Gate"],
])("denied %s access", (name, permission, field, buttonName) => {
  beforeEach(async () => {
    permission.granted = false;
    await openForm([field]);
    await pressButton(buttonName);
  });

  it("shows a prompt that opens the settings", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockClear().mockResolvedValue();

    await pressButton("Open settings");

    expect(screen.getByText(new RegExp(`isn't allowed to use .* ${name}`))).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("still saves the draft", async () => {
    await pressButton("Save draft");

    expect(await readStoredItems()).toMatchObject([{ status: "draft" }]);
  });
});

describe("photos", () => {
  it("stores several in a row under distinct ids", async () => {
    const { api } = await openForm([PHOTO]);
    await takePhotos(2);
    await pressButton("Done");

    const { photos } = await submitAndGetAnswers(api);

    expect(new Set(photos).size).toBe(2);
  });

  it("drops the latest on Retake", async () => {
    await openForm([PHOTO]);
    await takePhotos(2);

    await pressButton("Retake");

    expect(screen.getByText("1 of 10 photos")).toBeOnTheScreen();
  });

  it("disables the shutter at ten", async () => {
    await openForm([PHOTO]);

    await takePhotos(10);

    expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
  });

  it("reports a full disk and keeps the earlier photo", async () => {
    const { device } = await openForm([PHOTO]);
    await takePhotos(1);
    jest.spyOn(device.fileStore, "importFile").mockRejectedValue(new Error("ENOSPC"));

    await pressButton("Take photo");

    expect(screen.getByText(/Check that this device has free space/)).toBeOnTheScreen();
    expect(screen.getByText("1 of 10 photos")).toBeOnTheScreen();
  });

  async function markUpNewPhoto() {
    await takePhotos(1);
    await pressButton("Done");
    await pressButton("Photo 1");
    await pressButton("Draw on photo");
    await drawStroke("Drawing area");
    // `pressButton` would await the export, whose retries wait for the fake timers.
    await act(async () => void fireEvent.press(screen.getByRole("button", { name: "Save" })));
  }

  it("submits the marked copy in place of the original", async () => {
    const { api, device } = await openForm([PHOTO]);
    await markUpNewPhoto();
    const [, markedId] = device.files.keys();

    const { photos } = await submitAndGetAnswers(api);

    expect(photos).toEqual([markedId]);
  });

  it("exports the marks again when the first export lacks the photo", async () => {
    const { device } = await openForm([PHOTO]);
    const importFile = jest.spyOn(device.fileStore, "importFile");
    mockIsImageDecoded.mockReturnValueOnce(false);

    await markUpNewPhoto();
    await advanceTime(300);

    expect(importFile.mock.lastCall[1]).toBe("data:image/png;base64,withImage");
  });

  it("keeps the original when no export includes the photo", async () => {
    const { device } = await openForm([PHOTO]);
    mockIsImageDecoded.mockReturnValue(false);

    await markUpNewPhoto();
    await advanceTime(1200);

    expect(screen.getByText(/^Couldn't save your marks/)).toBeOnTheScreen();
    expect(device.files.size).toBe(1);
  });

  it("submits the original after the marks are undone", async () => {
    const { api, device } = await openForm([PHOTO]);
    await markUpNewPhoto();
    await pressButton("Go back to the original photo");
    const [originalId] = device.files.keys();

    const { photos } = await submitAndGetAnswers(api);

    expect(photos).toEqual([originalId]);
  });
});

describe("signatures", () => {
  const signatures = ["Worker", "Witness"].map((label) => ({
    key: label.toLowerCase(),
    type: "signature",
    label,
  }));

  it("stores two in quick succession under distinct ids", async () => {
    const { api } = await openForm(signatures);
    for (const { label } of signatures) {
      await pressButton(`Sign: ${label}`);
      await drawStroke("Signature area");
      await pressButton("Save signature");
    }

    const answers = await submitAndGetAnswers(api);

    expect(new Set(Object.values(answers)).size).toBe(2);
  });

  it("cannot be saved after Clear", async () => {
    await openForm(signatures);
    await pressButton("Sign: Worker");
    await drawStroke("Signature area");

    await pressButton("Clear");

    expect(screen.getByRole("button", { name: "Save signature" })).toBeDisabled();
  });
});

describe("video", () => {
  async function startRecording() {
    const phone = await openForm([VIDEO]);
    await pressButton("Add a video: Gate");
    await pressButton("Start recording");
    return phone;
  }

  it("counts down from the camera's 60 second limit", async () => {
    await startRecording();

    await advanceTime(15_000);

    expect(recordings).toMatchObject([{ maxDuration: 60, maxFileSize: 99_614_720 }]);
    expect(screen.getByText("45 seconds left")).toBeOnTheScreen();
  });

  it("stores the recording when it is stopped", async () => {
    const { device } = await startRecording();

    await pressButton("Stop recording");

    expect(await screen.findByText("Tap to play")).toBeOnTheScreen();
    expect(device.files.size).toBe(1);
  });
});

it.each([
  [{ mimeType: "application/pdf", size: 52_428_801 }, /over 50 MB/],
  [{ mimeType: "application/zip", size: 10 }, /type of file can't be added/],
])("refuses the file %p before storing it", async (asset, message) => {
  const { device } = await openForm([{ key: "permit", type: "file", label: "Permit" }]);
  getDocumentAsync.mockResolvedValue({ assets: [{ ...asset, uri: "file:///cache/a" }] });

  await pressButton("Attach a file: Permit");

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(device.files.size).toBe(0);
});
