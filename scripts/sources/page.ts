import type { LocalDate } from '../../src/domain/localDate';

export interface Page {
  readonly kind: 'page';
  readonly paragraphs: readonly string[];
  readonly retrievalDate: LocalDate;
}

export interface LoadFailure {
  /** `deadLink` is permanent. `unavailable` says nothing about the page and may pass on a retry. */
  readonly kind: 'deadLink' | 'unavailable';
  readonly message: string;
}

export type PageResult = Page | LoadFailure;
export type PageLoader = (url: string) => Promise<PageResult>;

export function removeFragment(url: string): string {
  return url.replace(/#.*/, '');
}
