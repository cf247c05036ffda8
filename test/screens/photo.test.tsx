import { fireEvent, screen } from "@testing-library/react-native";

import { createFrame, createLine, createRecognitionResult } from "../reading-fixtures";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
  waitForSync,
} from "../render-app";

const IMAGE = { uri: "file:///photo.jpg", width: 800, height: 400 };
const PICKED_RESULT = { status: "picked", image: IMAGE };
const RECOGNITION_RESULT = createRecognitionResult(
  createLine("我明天去银行取钱", createFrame(0, 100, 800, 100)),
);

async function renderPhotoLookup({ url = "/photo", pendingImage = undefined } = {}) {
  const pickImage = jest.fn(async () => PICKED_RESULT);
  const recognizeText = jest.fn(async () => RECOGNITION_RESULT);
  const services = {
    imagePicker: { pickImage, recoverPendingImage: async () => pendingImage },
    textRecognizer: { recognizeText },
  };
  return { ...(await renderApp({ url, services })), pickImage, recognizeText };
}

async function layOutViewport() {
  const layout = { x: 0, y: 0, width: 400, height: 600 };
  fireEvent(screen.getByTestId("photo-viewport"), "layout", { nativeEvent: { layout } });
  await advanceTime();
}

async function openPhoto() {
  const app = await renderPhotoLookup();
  await pressButton("Photos");
  await layOutViewport();
  return app;
}

async function openSelectionDialog(word) {
  await openPhoto();
  fireEvent(screen.getByRole("button", { name: word }), "longPress");
  await advanceTime();
}

describe("Picking an image", () => {
  it("starts from the camera button on Home", async () => {
    const { pickImage } = await renderPhotoLookup({ url: "/" });

    await pressButton("Photo lookup");
    await pressButton("Camera");

    expect(pickImage).toHaveBeenCalledWith("camera");
  });

  it("keeps the photo when the picker is canceled", async () => {
    const { pickImage } = await openPhoto();
    pickImage.mockResolvedValue({ status: "canceled" });

    await pressButton("Camera");

    expect(screen.getByRole("button", { name: "银行" })).toBeOnTheScreen();
  });

  it("reports a picker that fails", async () => {
    const { pickImage } = await renderPhotoLookup();
    pickImage.mockRejectedValue(new Error("No camera"));

    await pressButton("Camera");

    expect(screen.getByText("Couldn't get the picture. Try again.")).toBeOnTheScreen();
  });

  it("explains a denied camera and opens Settings", async () => {
    const { pickImage, services } = await renderPhotoLookup();
    pickImage.mockResolvedValue({ status: "denied", canAskAgain: false });
    await pressButton("Camera");

    await pressButton("Open Settings");

    expect(screen.getByText(/needs the camera/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Allow camera" })).toBeNull();
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it("asks for the camera again while the system allows it", async () => {
    const { pickImage } = await renderPhotoLookup();
    pickImage.mockResolvedValueOnce({ status: "denied", canAskAgain: true });
    await pressButton("Camera");

    await pressButton("Allow camera");

    expect(screen.getByTestId("photo-viewport")).toBeOnTheScreen();
  });

  it("reopens a photo that was taken while Android closed the app", async () => {
    const { recognizeText } = await renderPhotoLookup({ url: "/", pendingImage: IMAGE });

    expect(screen).toHavePathname("/photo");
    expect(recognizeText).toHaveBeenCalledWith(IMAGE, "zh");
  });
});

describe("Recognition", () => {
  it("shows a hint while it runs", async () => {
    const { recognizeText } = await renderPhotoLookup();
    recognizeText.mockReturnValue(new Promise(() => {}));

    await pressButton("Photos");

    expect(screen.getByText("Finding words…")).toBeOnTheScreen();
  });

  it("runs again when the language changes", async () => {
    const { recognizeText } = await openPhoto();

    await pressControl("radio", "Vietnamese");

    expect(recognizeText.mock.calls.map(([, lang]) => lang)).toEqual(["zh", "vi"]);
  });

  it("reports an image without text", async () => {
    const { recognizeText } = await renderPhotoLookup();
    recognizeText.mockResolvedValue({ text: "", blocks: [] });

    await pressButton("Photos");

    expect(screen.getByText("No text found")).toBeOnTheScreen();
  });

  it("can be retried after an error", async () => {
    const { recognizeText } = await renderPhotoLookup();
    recognizeText.mockRejectedValueOnce(new Error("Text recognition failed"));
    await pressButton("Photos");

    await pressButton("Try again");

    expect(screen.getByTestId("photo-viewport")).toBeOnTheScreen();
  });
});

describe("A word's box", () => {
  it("is scaled with the image", async () => {
    await openPhoto();

    expect(screen.getByRole("button", { name: "银行" })).toHaveStyle(createFrame(200, 50, 100, 50));
  });

  it("opens the entry and records the lookup", async () => {
    const { server } = await openPhoto();

    await pressButton("银行");
    await waitForSync();

    expect(screen.getByText("yín háng")).toBeOnTheScreen();
    expect(server.account.lookups).toMatchObject([{ query: "银行" }]);
  });

  it("offers generation and the parts of a word that has no entry", async () => {
    await openPhoto();

    await pressButton("明天");

    expect(screen.getByText("Not in dictionary — generate?")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "天" })).toBeOnTheScreen();
  });
});

describe("A long press", () => {
  it("widens the selection", async () => {
    await openSelectionDialog("取");

    await pressControl("checkbox", "钱");
    await pressButton("Look up");

    expect(screen.getByRole("heading", { name: "取钱" })).toBeOnTheScreen();
  });

  it("narrows the selection", async () => {
    await openSelectionDialog("银行");

    await pressControl("checkbox", "行");
    await pressButton("Look up");

    expect(screen.getByRole("heading", { name: "银" })).toBeOnTheScreen();
  });

  it("corrects a misread character", async () => {
    await openSelectionDialog("去");

    await typeText("Word to look up", "长");
    await pressButton("Look up");

    expect(screen.getByRole("heading", { name: "长" })).toBeOnTheScreen();
  });

  it.each([" ", "长".repeat(61)])("refuses the correction %j", async (text) => {
    await openSelectionDialog("去");

    await typeText("Word to look up", text);
    await pressButton("Look up");

    expect(screen.getByText("Enter a word of up to 60 characters.")).toBeOnTheScreen();
  });
});

describe("Read as text", () => {
  async function replaceDraftWithPhotoText() {
    await renderPhotoLookup({ url: "/read" });
    await typeText("Text to read", "my draft");
    await pressControl("tab", "Home");
    await pressButton("Photo lookup");
    await pressButton("Photos");
    await pressButton("Read as text");
  }

  it("carries the text to the Read tab", async () => {
    await replaceDraftWithPhotoText();

    expect(screen).toHavePathname("/read");
    expect(screen.getByTestId("paragraph")).toHaveTextContent("我明天去银行取钱");
  });

  it("can restore the text that it replaced", async () => {
    await replaceDraftWithPhotoText();

    await pressButton("Undo");

    expect(screen.getByLabelText("Text to read")).toHaveDisplayValue("my draft");
  });
});
