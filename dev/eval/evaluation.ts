/** The result of one group of quality metrics. */
export interface Evaluation {
  metrics: Record<string, number>;
  /** Raw outputs, written beside the metrics for inspection. */
  predictions: unknown;
}
