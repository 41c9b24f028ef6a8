import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from '@/src/utils/mergeClasses';

const VARIANT_CLASSES = {
  pageTitle: 'font-black text-[30px] leading-[36px] tracking-[-1px] text-foreground',
  title: 'font-black text-[21px] leading-[26px] tracking-[-0.5px] text-foreground',
  heading: 'font-bold text-[16px] leading-[21px] text-foreground',
  body: 'font-medium text-[15px] leading-[21px] text-foreground',
  caption: 'font-medium text-[13px] leading-[18px] text-muted',
  label: 'font-bold text-[11px] uppercase leading-[15px] tracking-[1px] text-muted',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

export function Text({ variant = 'body', className, ...props }: TextProps) {
  return <NativeText className={mergeClasses(VARIANT_CLASSES[variant], className)} {...props} />;
}
