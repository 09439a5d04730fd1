import { setStringAsync } from "expo-clipboard";

export async function copyText(text: string): Promise<void> {
  const wasCopied = await setStringAsync(text);
  if (!wasCopied) throw new Error("The clipboard rejected the write");
}
