import type { Template } from '../domain/records';
import type { Kit } from './kit';

/** Removes the logos that no template and no receipt refers to. */
export async function sweepLogos({ store, device }: Kit): Promise<void> {
  await device.logos.keepOnly(await store.logosInUse());
}

/**
 * Logos are written before the records that name them and removed only afterwards, so a failure at
 * any point leaves no record without its logo.
 */
export async function withLogos(
  kit: Kit,
  logos: Record<string, string>,
  change: () => Promise<void>,
): Promise<void> {
  try {
    for (const [name, png] of Object.entries(logos)) await kit.device.logos.write(name, png);
    await change();
  } finally {
    // A file that is left over does no harm, and the next launch removes it.
    await sweepLogos(kit).catch(() => undefined);
  }
}

export async function saveTemplate(
  kit: Kit,
  template: Omit<Template, 'builtIn' | 'logoPath'>,
  png: string | null,
): Promise<void> {
  const logoPath = png && (await kit.device.hasher.ofBase64(png));
  await withLogos(kit, png && logoPath ? { [logoPath]: png } : {}, () =>
    kit.store.saveTemplate({ ...template, logoPath }),
  );
}

export const deleteTemplate = (kit: Kit, id: string): Promise<void> =>
  withLogos(kit, {}, () => kit.store.deleteTemplate(id));
