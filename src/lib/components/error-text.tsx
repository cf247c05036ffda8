import { Text } from "./text";

type Props = { children: string };

export function ErrorText({ children }: Props) {
  return (
    <Text role="alert" aria-live="assertive" color="negative">
      {children}
    </Text>
  );
}
