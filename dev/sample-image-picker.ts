import type { ImagePicker } from "@/src/lib/device/photo-types";

import { drawSample } from "./draw-sample";
import { SAMPLES } from "./sample-images";

const DENY_OPTION = "Deny camera access";

export const sampleImagePicker: ImagePicker = {
  async pickImage(source) {
    const sampleNames = SAMPLES.map(({ name }) => name);
    const extraOptions = source === "camera" ? [DENY_OPTION, "Cancel"] : ["Cancel"];
    const option = await chooseOption([...sampleNames, ...extraOptions]);
    if (option === DENY_OPTION) {
      return { status: "denied", canAskAgain: false };
    }
    const sample = SAMPLES.find(({ name }) => name === option);
    return sample ? { status: "picked", image: drawSample(sample) } : { status: "canceled" };
  },

  recoverPendingImage: async () => undefined,
};

function chooseOption(options: string[]): Promise<string> {
  const dialog = Object.assign(document.createElement("dialog"), { ariaLabel: "Sample images" });
  const form = Object.assign(document.createElement("form"), { method: "dialog" });
  form.className = "sample-picker";
  for (const option of options) {
    form.append(
      Object.assign(document.createElement("button"), { value: option, textContent: option }),
    );
  }
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}
