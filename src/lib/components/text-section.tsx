import { SectionTitle } from "./section-title";
import { Surface } from "./surface";
import { Text } from "./text";

type Props = { title: string; text: string };

export function TextSection({ title, text }: Props) {
  return (
    <Surface>
      <SectionTitle>{title}</SectionTitle>
      <Text selectable>{text}</Text>
    </Surface>
  );
}
