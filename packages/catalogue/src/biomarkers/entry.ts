import type { HealthDomain } from '@steadwell/domain/records';

import type { KeptApartFamily } from './keptApart';

export type Specimen = 'blood' | 'urine' | 'stool' | 'other';

/** One biomarker as a panel's file states it. Limits are in the standard unit and concern adults. */
export interface BiomarkerFacts<Id extends string = string> {
  readonly id: Id;
  /** LOINC, for the standard unit. */
  readonly code: string;
  readonly loincName: string;
  readonly name: string;
  /**
   * Other printed names. Word order, specimen and method words, and spellings that `stemOf` evens out
   * (Kreatinin, créatinine, creatinina) need no entry of their own.
   */
  readonly aliases: readonly string[];
  /** The standard unit, empty for a pure number. */
  readonly unit: string;
  /** For each other unit, the factor, or factor and offset, that gives the standard value. */
  readonly otherUnits?: Readonly<Record<string, number | readonly [factor: number, offset: number]>>;
  /** Units in which the same name means another test, which the catalogue lacks. */
  readonly namesakeUnits?: readonly string[];
  /** Converted values are stated without decimals. */
  readonly wholeNumbers?: boolean;
  /** A value outside these is more likely a misreading than a result. */
  readonly plausible?: readonly [min: number, max: number];
  /** Reference change values in percent, on the standard unit unless another is named. */
  readonly variation?: { readonly fall: number; readonly rise: number; readonly unit?: string };
  /** The id of the entry on whose trend line this one is drawn. */
  readonly trendWith?: string;
  readonly variant?: string;
  readonly keptApart?: KeptApartFamily;
  readonly domain?: HealthDomain;
  /** The level of a medicine that the patient may still be taking. */
  readonly isMedicine?: boolean;
  /** Not measured in urine or stool, so such a heading further up the page has no say. */
  readonly bloodOnly?: boolean;
  /** Usually reported in words. */
  readonly inWords?: boolean;
  /** The name is common to many specimens, as "Colour" is, so the report must say which. */
  readonly needsSpecimen?: boolean;
}

export interface Panel<Id extends string = string> extends Pick<BiomarkerFacts, 'isMedicine' | 'bloodOnly'> {
  readonly title: string;
  readonly specimen: Specimen;
  /** The same test is done on swabs, urine and blood. */
  readonly anySpecimen?: boolean;
  readonly entries: readonly BiomarkerFacts<Id>[];
}

export type PanelEntry<Id extends string> = BiomarkerFacts<Id> &
  Pick<Panel, 'specimen' | 'anySpecimen'> & { readonly panel: string };

/** Keeps the ids as a union, so that the compiler finds an entry that has no words. */
export function definePanel<const Id extends string>(panel: Panel<Id>): Panel<Id> {
  return panel;
}
