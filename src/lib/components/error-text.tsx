import { AnnouncedText } from "./announced-text";

type Props = { children: string };

export function ErrorText({ children }: Props) {
  return (
    <AnnouncedText role="alert" color="negative">
      {children}
    </AnnouncedText>
  );
}
