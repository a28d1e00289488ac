-- Up Migration

CREATE TABLE chart_photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  chart_id uuid NOT NULL UNIQUE,
  app_version text NOT NULL,
  file_name text NOT NULL,
  size_bytes integer NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON chart_photos (received_at);

CREATE TABLE usage_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  feature text NOT NULL,
  device_id text NOT NULL,
  platform text NOT NULL,
  os_major_version smallint NOT NULL,
  form_factor text NOT NULL,
  app_version text NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON usage_events (received_at);

-- Down Migration

DROP TABLE usage_events;
DROP TABLE chart_photos;
