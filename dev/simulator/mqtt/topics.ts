const INGEST_RULES = {
  config: 'esp_node_config',
  'params/local/init': 'esp_init_params',
  'params/local': 'esp_set_params',
  alert: 'esp_node_alert',
  'user/mapping': 'esp_user_node_mapping',
  tsdata: 'esp_ts_ingest',
  simple_tsdata: 'esp_simple_ts_ingest',
  otafetch: 'esp_node_otafetch',
  otastatus: 'esp_node_otastatus',
  'from-node': 'esp_cmd_resp',
};

export type TopicSuffix = keyof typeof INGEST_RULES;

export function formatTopic(nodeId: string, suffix: string): string {
  return `node/${nodeId}/${suffix}`;
}

export function formatBasicIngestTopic(nodeId: string, suffix: TopicSuffix): string {
  return `$aws/rules/${INGEST_RULES[suffix]}/${formatTopic(nodeId, suffix)}`;
}
