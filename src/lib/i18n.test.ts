import en from "@/locales/en.json";
import vi from "@/locales/vi.json";
import zh from "@/locales/zh.json";

/** Returns each key with its placeholders. Chinese and Vietnamese have no singular form. */
function listSignatures(messages, prefix = "") {
  return Object.entries(messages)
    .filter(([key]) => !key.endsWith("_one"))
    .flatMap(([key, value]) =>
      typeof value === "string"
        ? `${prefix}${key} ${(value.match(/{{.*?}}/g) ?? []).sort()}`
        : listSignatures(value, `${prefix}${key}.`),
    )
    .sort();
}

it.each(Object.entries({ vi, zh }))(
  "%s has the keys and placeholders of English",
  (_lang, messages) => {
    expect(listSignatures(messages)).toEqual(listSignatures(en));
  },
);
