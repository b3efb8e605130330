/** Skia works on the JavaScript thread, so touches and rendering get a turn before each stage. */
export async function runStage<Result>(stage: () => Result): Promise<Result> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  return stage();
}
