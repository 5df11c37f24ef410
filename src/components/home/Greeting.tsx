import { View } from 'react-native';

import { formatFullDate, getDayPeriod, toLocalDate } from '../../logic/journal/dates';
import { AppText } from '../common/AppText';
import { Headline } from '../common/Headline';

interface Props {
  now: Date;
}

export function Greeting({ now }: Props) {
  const today = toLocalDate(now);
  return (
    <View>
      <AppText variant="caption" colour="textMuted">
        {formatFullDate(today, today)}
      </AppText>
      <Headline text="Good" accentText={`${getDayPeriod(now)}.`} isCentred={false} />
    </View>
  );
}
