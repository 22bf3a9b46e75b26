const heldUrls: string[] = [];

/** A browser's stand-in for the share sheet is a download. */
export async function shareCsv(fileName: string, csv: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  link.download = fileName;
  heldUrls.push(link.href);
  link.click();
}

export async function deleteExportedCopies(): Promise<void> {
  for (const url of heldUrls.splice(0)) URL.revokeObjectURL(url);
}
