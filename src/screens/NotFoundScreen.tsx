import { NotFoundState } from '../components/common/NotFoundState';
import { Screen } from '../components/common/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <NotFoundState title="This page isn't here" />
    </Screen>
  );
}
