import { act, fireEvent, screen } from "expo-router/testing-library";

import { FakePushService } from "~/dev/push-fake";

import { CameraView } from "../support/fake-camera";
import { createFakeDevice } from "../support/fake-device";
import { launchApp, pressButton } from "../support/render-app";

async function scanCode(data) {
  launchApp({ ...createFakeDevice(), pushService: new FakePushService() }, "/join");
  await pressButton("Scan the invite's QR code");
  await act(async () => fireEvent(screen.UNSAFE_getByType(CameraView), "barcodeScanned", { data }));
}

it("fills in the code from an invite's QR code", async () => {
  await scanCode("https://crewmark.example/join?code=7KQ2-M9XD-4TRB");

  expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("7KQ2-M9XD-4TRB");
});

it("says so when a QR code is not an invite", async () => {
  await scanCode("https://crewmark.example/equipment/1");

  expect(screen.getByText(/^That isn't a Crewmark invite/)).toBeOnTheScreen();
});
