import type { Seats } from '@oftentold/contracts';
import { radius, spacing } from '@oftentold/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Icon, Text } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { t } from './family-text';

export function NoSeatsCard(): ReactElement {
  return (
    <Card variant="dashed">
      <Text variant="cardTitle">{t('seats.noPlanTitle')}</Text>
      <Text variant="secondary">{t('seats.noPlanMessage')}</Text>
      <Button variant="tonal" label={t('seats.seePlans')} onPress={() => router.push('/plan')} />
    </Card>
  );
}

export function SeatsCard({ seats, isOwner }: { seats: Seats; isOwner: boolean }): ReactElement {
  const styles = useStyles();
  const { seatCount, assignedSeatCount } = seats;
  const isFull = assignedSeatCount >= seatCount;

  return (
    <Card>
      <View aria-hidden style={styles.seats}>
        {Array.from({ length: seatCount }, (_value, seatIndex) => (
          <View
            key={seatIndex}
            style={[
              styles.seat,
              seatIndex < assignedSeatCount ? styles.assignedSeat : styles.freeSeat,
            ]}
          >
            {seatIndex < assignedSeatCount && (
              <Icon name="microphone" size={20} color="onPrimary" />
            )}
          </View>
        ))}
      </View>
      <Text variant="cardTitle">{t('seats.count', { assignedSeatCount, seatCount })}</Text>
      <Text variant="secondary">{t(isFull && isOwner ? 'seats.full' : 'seats.available')}</Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  seats: {
    flexDirection: 'row',
    gap: spacing.xs + 2,
  },
  seat: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radius.pill,
  },
  assignedSeat: {
    backgroundColor: colors.primary,
  },
  freeSeat: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
}));
