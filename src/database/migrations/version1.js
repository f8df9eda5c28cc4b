// A released migration is never edited. Timestamps are milliseconds since the epoch.

const SIZE_COLUMNS = `
  position_id TEXT PRIMARY KEY NOT NULL REFERENCES positions (id) ON DELETE CASCADE,
  width_mm INTEGER NOT NULL CHECK (width_mm BETWEEN 100 AND 6000),
  height_mm INTEGER NOT NULL CHECK (height_mm BETWEEN 100 AND 6000)`;

const DOOR_COLUMNS = `${SIZE_COLUMNS},
  wall_thickness_mm INTEGER NOT NULL CHECK (wall_thickness_mm BETWEEN 0 AND 1000),
  opening TEXT NOT NULL CHECK (opening IN ('left_push', 'right_push', 'left_pull', 'right_pull', 'sliding', 'other')),
  opening_other_text TEXT,
  door_type TEXT NOT NULL,
  door_type_other_text TEXT`;

const WINDOW_COLUMNS = `${SIZE_COLUMNS},
  shape TEXT NOT NULL CHECK (shape IN ('rectangular', 'trapezoid', 'arch', 'other')),
  shape_other_text TEXT,
  height2_mm INTEGER
    CHECK (height2_mm BETWEEN 100 AND 6000 AND height2_mm <> height_mm)
    CHECK (shape = 'other' OR (shape = 'rectangular') = (height2_mm IS NULL)),
  rebate_depth_mm INTEGER NOT NULL CHECK (rebate_depth_mm BETWEEN 0 AND 1000),
  opening TEXT NOT NULL,
  opening_other_text TEXT,
  window_type TEXT NOT NULL,
  window_type_other_text TEXT,
  glass_type TEXT NOT NULL,
  glass_type_other_text TEXT,
  special_solutions TEXT`;

export const VERSION_1 = `
CREATE TABLE customers (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
  address TEXT,
  phone TEXT,
  email TEXT,
  notes TEXT,
  file_name TEXT NOT NULL UNIQUE,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  last_shared_at INTEGER
) STRICT;

CREATE TABLE positions (
  id TEXT PRIMARY KEY NOT NULL,
  customer_id TEXT NOT NULL REFERENCES customers (id) ON DELETE CASCADE,
  kind TEXT NOT NULL
    CHECK (kind IN ('interior_door', 'security_door', 'wood_window', 'pvc_alu_window', 'roller_shutter')),
  position_no INTEGER NOT NULL CHECK (position_no BETWEEN 1 AND 9999),
  survey_date TEXT NOT NULL CHECK (survey_date IS date(survey_date)),
  location TEXT,
  survey_type TEXT NOT NULL CHECK (survey_type IN ('finished_opening', 'rough_opening', 'existing_frame', 'other')),
  survey_type_other_text TEXT,
  notes TEXT,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  UNIQUE (customer_id, kind, position_no)
) STRICT;

CREATE TABLE interior_door_details (${DOOR_COLUMNS}
) STRICT;

CREATE TABLE security_door_details (${DOOR_COLUMNS},
  security_class TEXT,
  security_class_other_text TEXT,
  cladding TEXT,
  cladding_other_text TEXT
) STRICT;

CREATE TABLE wood_window_details (${WINDOW_COLUMNS}
) STRICT;

CREATE TABLE pvc_alu_window_details (${WINDOW_COLUMNS},
  frame_type TEXT NOT NULL,
  frame_type_other_text TEXT
) STRICT;

CREATE TABLE roller_shutter_details (${SIZE_COLUMNS},
  reference TEXT NOT NULL,
  mounting TEXT NOT NULL CHECK (mounting IN ('in_opening', 'recessed', 'surface', 'other')),
  mounting_other_text TEXT,
  guide_depth_mm INTEGER CHECK (guide_depth_mm BETWEEN 0 AND 1000),
  guide_thickness_mm INTEGER CHECK (guide_thickness_mm BETWEEN 0 AND 1000),
  internal_rebate_mm INTEGER CHECK (internal_rebate_mm BETWEEN 0 AND 1000),
  wall_depth_mm INTEGER NOT NULL CHECK (wall_depth_mm BETWEEN 0 AND 1000),
  lintel_cover_height_mm INTEGER CHECK (lintel_cover_height_mm BETWEEN 0 AND 1000),
  operation TEXT NOT NULL CHECK (operation IN ('strap', 'crank', 'motor', 'other')),
  operation_other_text TEXT,
  CHECK (mounting <> 'recessed' OR (guide_depth_mm IS NOT NULL AND guide_thickness_mm IS NOT NULL))
) STRICT;

-- position_id is null in the draft of a new position.
CREATE TABLE drafts (
  customer_id TEXT NOT NULL REFERENCES customers (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  position_id TEXT UNIQUE REFERENCES positions (id) ON DELETE CASCADE,
  values_json TEXT NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX drafts_by_sheet ON drafts (customer_id, kind, ifnull(position_id, ''));

-- A deletion with a customer_id removes a file that a rename replaced, and waits for that customer's write.
CREATE TABLE pending_file_operations (
  file_name TEXT PRIMARY KEY NOT NULL,
  operation TEXT NOT NULL CHECK (operation IN ('write', 'delete')),
  customer_id TEXT REFERENCES customers (id) ON DELETE CASCADE,
  CHECK (operation = 'delete' OR customer_id IS NOT NULL)
) STRICT;
CREATE INDEX pending_file_operations_by_customer ON pending_file_operations (customer_id);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  support_email TEXT NOT NULL,
  last_export_at INTEGER
) STRICT;
INSERT INTO settings (id, support_email) VALUES (1, '');
`;
