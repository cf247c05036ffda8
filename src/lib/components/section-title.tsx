import { Text } from "./text";

type Props = { children: string };

export function SectionTitle({ children }: Props) {
  return (
    <Text role="heading" variant="caption" color="secondaryText" isBold>
      {children}
    </Text>
  );
}
