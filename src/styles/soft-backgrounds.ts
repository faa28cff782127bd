/** The tinted background that goes under each text colour. */
export const SOFT_BACKGROUND_CLASSES = {
  'accent-text': 'bg-accent-soft',
  muted: 'bg-surface-raised',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
};

export type SoftColor = keyof typeof SOFT_BACKGROUND_CLASSES;
