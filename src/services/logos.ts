import type { TemplateContent } from '../domain/store';
import type { Dependencies } from './dependencies';

/** Removes the logos that no template and no receipt refers to. */
export async function sweepLogos({ store, device }: Dependencies): Promise<void> {
  await device.logos.keepOnly(await store.listLogosInUse());
}

/**
 * Logos are written before the records that name them and removed only afterwards, so a failure at
 * any point leaves no record without its logo.
 */
export async function withLogos(
  deps: Dependencies,
  logos: Record<string, string>,
  change: () => Promise<void>,
): Promise<void> {
  try {
    for (const [name, png] of Object.entries(logos)) await deps.device.logos.write(name, png);
    await change();
  } finally {
    // A file that is left over does no harm, and the next launch removes it.
    await sweepLogos(deps).catch(() => undefined);
  }
}

export async function saveTemplate(
  deps: Dependencies,
  template: Omit<TemplateContent, 'logoPath'>,
  png: string | null,
  useNext = false,
): Promise<void> {
  const logoPath = png && (await deps.device.hasher.hashBase64(png));
  await withLogos(deps, png && logoPath ? { [logoPath]: png } : {}, () =>
    deps.store.saveTemplate({ ...template, logoPath }, useNext),
  );
}

export const deleteTemplate = (deps: Dependencies, id: string): Promise<void> =>
  withLogos(deps, {}, () => deps.store.deleteTemplate(id));
