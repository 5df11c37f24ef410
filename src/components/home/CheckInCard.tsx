import { router } from 'expo-router';
import { View } from 'react-native';

import { ROUTES } from '../../hooks/navigation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

export function CheckInButton() {
  return <Button label="Check in" onPress={() => router.navigate(ROUTES.checkIn)} />;
}

export function CheckInCard() {
  return (
    <Card isTinted>
      <View>
        <AppText role="heading" variant="heading">
          How are you, right now?
        </AppText>
        <AppText colour="textMuted">Three small questions, then a picture.</AppText>
      </View>
      <CheckInButton />
    </Card>
  );
}
