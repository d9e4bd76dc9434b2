import type { ComponentType, ReactNode } from 'react';

export interface PagerProps {
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
  /** One keyed element for each page. */
  children: ReactNode[];
}

export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  onChange: (value: Date) => void;
  /** For a picker with a confirm button of its own. */
  onConfirm: (value: Date) => void;
}

/** Components with native code, which an entry point hands in. */
export interface PlatformComponents {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Pager: ComponentType<PagerProps>;
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
}
