import { screen } from "@testing-library/react-native";

import { ANIMALS_EN, BANK_ZH, ROAD_VI } from "../entries";
import { createSavedWord } from "../factories";
import { FakeServer } from "../fake-server";
import { pressButton, pressControl, renderApp, typeText, waitForSync } from "../render-app";

function renderPractice(url, entries) {
  const server = new FakeServer({
    entries,
    savedWords: entries.map((entry) => createSavedWord(entry)),
  });
  return renderApp({ url, server, isOnline: false });
}

async function submitTypedAnswer(answer) {
  await typeText("The word in characters or pinyin", answer);
  await pressButton("Check");
}

describe("Practice, offline", () => {
  it("says how many more words a mode needs", async () => {
    await renderPractice("/practice", [BANK_ZH]);

    expect(screen.getByText("Save 3 more words")).toBeOnTheScreen();
  });

  it("speaks the word of a tone question", async () => {
    const { services } = await renderPractice("/round/tones", [ROAD_VI]);

    expect(services.speechSynthesizer.speakText.mock.calls).toEqual([
      ["đường", "vi", expect.anything()],
    ]);
  });

  it("scores a right tone", async () => {
    await renderPractice("/round/tones", [ROAD_VI]);
    await pressControl("radio", "huyền");
    await pressButton("Check");

    await pressButton("Continue");

    expect(screen.getByText("1 of 1 correct")).toBeOnTheScreen();
  });

  it("points out a wrong tone in typed pinyin", async () => {
    await renderPractice("/round/typing", [BANK_ZH]);

    await submitTypedAnswer("yin1hang2");

    expect(screen.getByText("Right word, wrong tone")).toBeOnTheScreen();
  });

  it("fills the blank once an option is chosen", async () => {
    await renderPractice("/round/cloze", ANIMALS_EN);
    expect(screen.getByText("The ____ is asleep.")).toBeOnTheScreen();

    await pressButton("cat");

    expect(screen.getByText(/^The [a-z]+ is asleep/)).toBeOnTheScreen();
  });

  it("says when a pair does not match", async () => {
    await renderPractice("/round/matching", ANIMALS_EN);
    await pressControl("radio", "cat");

    await pressControl("radio", "chó");

    expect(screen.getByText("Those two don't match")).toBeOnTheScreen();
  });

  it("lists the missed words in the result", async () => {
    await renderPractice("/round/typing", [BANK_ZH]);
    await submitTypedAnswer("qian");

    await pressButton("Continue");

    expect(screen.getByText("0 of 1 correct")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /银行/ })).toBeOnTheScreen();
  });

  it("changes nothing that is stored", async () => {
    const { services } = await renderPractice("/round/typing", [BANK_ZH]);
    await waitForSync();
    const initialValues = new Map(services.storage.values);

    await submitTypedAnswer("qian");
    await pressButton("Continue");

    expect(services.storage.values).toEqual(initialValues);
  });
});
