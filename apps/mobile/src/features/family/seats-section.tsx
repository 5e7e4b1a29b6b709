import type { Seats } from '@oftentold/contracts';
import { radius, spacing } from '@oftentold/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Icon, LabelledRule, Text } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { t } from './family-text';

interface SeatsProps {
  seats: Seats;
  isOwner: boolean;
}

/** Renders nothing for a member whose family has no family plan. */
export function SeatsSection({ seats, isOwner }: SeatsProps): ReactElement | null {
  const styles = useStyles();
  if (seats.seatCount === 0 && !isOwner) return null;
  return (
    <View style={styles.section}>
      <LabelledRule label={t('seats.title')} />
      {seats.seatCount > 0 ? <SeatsCard seats={seats} isOwner={isOwner} /> : <NoSeatsCard />}
    </View>
  );
}

function NoSeatsCard(): ReactElement {
  return (
    <Card variant="dashed">
      <Text variant="cardTitle">{t('seats.noPlanTitle')}</Text>
      <Text variant="secondary">{t('seats.noPlanMessage')}</Text>
      <Button
        variant="tonal"
        label={t('seats.seePlans')}
        onPress={() => router.push('/plan?offers=family')}
      />
    </Card>
  );
}

function SeatsCard({ seats, isOwner }: SeatsProps): ReactElement {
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
  section: {
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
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
