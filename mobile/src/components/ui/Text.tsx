import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that wraps it
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { TextRole } from '@/design-system/colourRoles';
import { classNames } from '@/lib/classNames';

const VARIANTS = {
  /** Short, large titles only. Never crisis text or phone numbers. */
  sketch: 'font-sketch text-3xl',
  title: 'font-body text-2xl',
  heading: 'font-body text-xl',
  lead: 'font-body text-lg',
  body: 'font-body text-base',
  small: 'font-body text-sm',
} as const;

const TONES: Record<TextRole, string> = {
  ink: 'text-ink',
  muted: 'text-muted',
  link: 'text-link',
  problem: 'text-problem',
  onChrome: 'text-on-chrome',
  onChromeMuted: 'text-on-chrome-muted',
  onMain: 'text-on-main',
  onSecond: 'text-on-second',
  onPicked: 'text-on-picked',
  onCalm: 'text-on-calm',
  onWarm: 'text-on-warm',
};

export type TextProps = NativeTextProps & { variant?: keyof typeof VARIANTS; tone?: TextRole };

export function Text({
  variant = 'body',
  tone = 'ink',
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      aria-level={props.role === 'heading' ? 2 : undefined}
      className={classNames(VARIANTS[variant], TONES[tone], className)}
      {...props}
    />
  );
}

/** Text that screen readers list as a heading. */
export function Heading({ variant = 'heading', ...props }: TextProps): ReactElement {
  return <Text role="heading" variant={variant} {...props} />;
}

const FOCUSABLE_BY_CODE = { tabIndex: -1 };

/** The name of a screen, a stage or a dialog. In a browser, focus moves to it when it appears. */
export function Title({ className, ...props }: TextProps): ReactElement {
  return (
    <Heading
      aria-level={1}
      className={classNames('takes-focus', className)}
      {...FOCUSABLE_BY_CODE}
      {...props}
    />
  );
}
