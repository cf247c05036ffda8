import { useTranslation } from "react-i18next";

import type { Entry, RelationKind } from "@/src/lib/api/generated";
import { Chip, ChipGroup } from "@/src/lib/components/chip";
import { SectionTitle } from "@/src/lib/components/section-title";
import { Surface } from "@/src/lib/components/surface";
import { openWordLink, type WordLink } from "@/src/lib/navigation";
import type { Tint } from "@/src/lib/themes";

const RELATION_SECTIONS: { kind: RelationKind; tint?: Tint }[] = [
  { kind: "collocation" },
  { kind: "synonym", tint: "positive" },
  { kind: "antonym", tint: "negative" },
  { kind: "related" },
];

export function RelationSections({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { lang, relations, characters } = entry;
  const characterLinks = characters
    .filter(
      ({ entryId }, index) =>
        entryId && characters.findIndex((other) => other.entryId === entryId) === index,
    )
    .map((character) => ({ ...character, lang }));

  return (
    <>
      {RELATION_SECTIONS.map(({ kind, tint }) => (
        <LinkSection
          key={kind}
          title={t(`entry.relations.${kind}`)}
          tint={tint}
          links={relations
            .filter((relation) => relation.kind === kind)
            .map(({ text, targetEntryId }) => ({ text, lang, entryId: targetEntryId }))}
        />
      ))}
      <LinkSection title={t("entry.characters")} links={characterLinks} />
    </>
  );
}

function LinkSection({ title, links, tint }: { title: string; links: WordLink[]; tint?: Tint }) {
  if (links.length === 0) {
    return null;
  }
  return (
    <Surface role="group" aria-label={title}>
      <SectionTitle>{title}</SectionTitle>
      <ChipGroup>
        {links.map((link) => (
          <Chip key={link.text} label={link.text} tint={tint} onPress={() => openWordLink(link)} />
        ))}
      </ChipGroup>
    </Surface>
  );
}
