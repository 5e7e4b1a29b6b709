export function joinLabels(labels: (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}

export function formatStoryCount(count: number): string {
  return count === 1 ? '1 story' : `${count.toLocaleString('en')} stories`;
}

export function formatDuration(durationSec: number): string {
  if (durationSec < 60) return `${durationSec} sec`;
  const minuteCount = Math.round(durationSec / 60);
  if (minuteCount < 60) return `${minuteCount} min`;
  return `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}

export function formatLongDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}
