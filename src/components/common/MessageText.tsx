import { AppText } from './AppText';

export interface MessageTextProps {
  title: string;
  message?: string;
}

export function MessageText({ title, message }: MessageTextProps) {
  return (
    <>
      <AppText role="heading" variant="heading" isCentred>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText colour="textMuted" isCentred>
          {message}
        </AppText>
      )}
    </>
  );
}
