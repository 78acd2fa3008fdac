import { Card, Skeleton } from '../ui';

/** The shape of a booking that is on its way. */
export default function TripSkeleton() {
  return (
    <Card gap="md" role="progressbar" aria-label="Loading trips">
      <Skeleton height={110} />
      <Skeleton width="60%" height={20} />
      <Skeleton width="80%" />
      <Skeleton height={38} />
    </Card>
  );
}
