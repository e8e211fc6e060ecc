import { getDocumentAsync } from "expo-document-picker";
import { act, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { cameraPermission, microphonePermission, recordings } from "../support/fake-camera";
import { emitPosition, locationPermission, watchers } from "../support/fake-location";
import { advanceTime, openForm, readStoredItems, submitAndGetAnswers } from "../support/fill-form";
import { pressButton } from "../support/render-app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("react-native-svg", () => {
  const svg = jest.requireActual("react-native-svg");
  class Svg extends svg.Svg {
    toDataURL = (callback) => callback("iVBORw0KGgo=");
  }
  return { ...svg, __esModule: true, default: Svg, Svg };
});

const PHOTO = { key: "photos", type: "photo", label: "Gate" };
const VIDEO = { key: "clip", type: "video", label: "Gate" };
const GPS = { key: "place", type: "gps", label: "Gate" };

async function drawStroke(label) {
  const area = await screen.findByLabelText(label);
  await act(async () => {
    area.props.onResponderGrant({ nativeEvent: { locationX: 10, locationY: 10 } });
    area.props.onResponderMove({ nativeEvent: { locationX: 80, locationY: 40 } });
    area.props.onResponderRelease();
  });
}

async function takePhotos(count) {
  await pressButton("Add a photo: Gate");
  for (let index = 0; index < count; index++) await pressButton("Take photo");
}

async function recordPosition(label, coords, timestamp) {
  await pressButton(`Record location: ${label}`);
  await act(async () => emitPosition(coords, timestamp));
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
    await pressButton("Save");
  }

  it("submits the marked copy in place of the original", async () => {
    const { api, device } = await openForm([PHOTO]);
    await markUpNewPhoto();
    const [, markedId] = device.files.keys();

    const { photos } = await submitAndGetAnswers(api);

    expect(photos).toEqual([markedId]);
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

describe("GPS", () => {
  it("gives a second field its own position, accuracy and time", async () => {
    const { api } = await openForm([GPS, { key: "exit", type: "gps", label: "Exit" }]);
    await recordPosition("Gate", { accuracy: 8 });
    await advanceTime(5000);
    await recordPosition("Exit", { accuracy: 12, latitude: 53.5 });

    const { place, exit } = await submitAndGetAnswers(api);

    expect([place, exit]).toMatchObject([
      { lat: 53.48, accuracyM: 8 },
      { lat: 53.5, accuracyM: 12 },
    ]);
    expect(Date.parse(exit.at) - Date.parse(place.at)).toBeGreaterThanOrEqual(5000);
  });

  it("ignores a cached position", async () => {
    await openForm([GPS]);

    await recordPosition("Gate", { accuracy: 8 }, Date.now() - 60_000);

    expect(screen.getByText("Waiting for a signal")).toBeOnTheScreen();
  });

  it("shows the accuracy while it searches", async () => {
    await openForm([GPS]);

    await recordPosition("Gate", { accuracy: 240 });

    expect(screen.getByText("Accurate to 240 m")).toBeOnTheScreen();
  });

  it("warns over 100 m, and Continue leaves the field blank", async () => {
    const { api } = await openForm([GPS]);
    await recordPosition("Gate", { accuracy: 101 });
    await advanceTime(15_000);
    await screen.findByText("Weak signal: accurate to 101 m");

    await pressButton("Continue");

    expect(await submitAndGetAnswers(api)).toEqual({});
  });

  it("keeps a fix of 100 m and stops watching when the page is left", async () => {
    const { api } = await openForm([GPS]);
    await recordPosition("Gate", { accuracy: 100 });

    const { place } = await submitAndGetAnswers(api);

    expect(place.accuracyM).toBe(100);
    expect(watchers.size).toBe(0);
  });
});
