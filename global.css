@tailwind base;
@tailwind components;
@tailwind utilities;

/* The kit's commonest parts have one class each, since NativeWind's work on a phone grows with every view's classes. */
@layer components {
  .card {
    @apply overflow-hidden rounded-card border border-line bg-card;
  }
  .divider {
    @apply border-t border-line;
  }
  .touch-target {
    @apply min-h-11 min-w-11;
  }
  .card-row {
    @apply flex-row items-center gap-3 p-3.5;
  }
  .pill {
    @apply overflow-hidden rounded-pill px-2 py-0.5;
  }
  .pills {
    @apply mb-0.5 flex-row flex-wrap items-center gap-1.5;
  }
  .section-header {
    @apply flex-row flex-wrap items-center justify-between gap-x-3 px-0.5;
  }
  .tab-button {
    @apply grow items-center justify-center gap-1 rounded-card;
  }
  .count-tile {
    @apply grow gap-1.5 rounded-card border border-line bg-card py-2.5;
  }
}
