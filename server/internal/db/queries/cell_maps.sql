-- name: ListExploredCellIDs :one
SELECT array_agg(cell_id)::int4[] AS cell_ids,
       (array_agg(cell_id) FILTER (WHERE crossing_ride_count = 0))::int4[] AS enclosed_cell_ids
FROM explored_cells WHERE scope = $1 AND owner_id = $2;

-- name: ListCrossedCellIDs :many
SELECT cell_id FROM explored_cells WHERE scope = 'individual' AND owner_id = @user_id AND crossing_ride_count > 0;

-- name: ListContestedCellIDs :many
-- The cells in which an owner has a total in a week.
SELECT cell_id FROM cell_totals WHERE scope = @scope AND owner_id = @owner_id AND week_key = @week_key;

-- name: ListWeekCellIDs :many
-- The cells of an owner's rides in one week, including those of late rides, which have no totals.
SELECT DISTINCT visit.cell_id FROM owner_rides AS ride JOIN cell_visits AS visit USING (ride_id)
WHERE ride.scope = @scope AND ride.owner_id = @owner_id AND ride.week_key = @week_key
  AND (ride.is_ownership_eligible OR NOT ride.is_hidden);

-- name: ListUserOwnedCells :many
-- The owned cells in the given disjoint ranges of cell IDs. Most owners have one, and rows decode faster than arrays.
SELECT unnest(owned.cell_ids)::int4 AS cell_id, owner.id, owner.display_name, owner.color, owner.is_visible
FROM (
  SELECT cell.owner_id, array_agg(cell.cell_id) AS cell_ids
  FROM (SELECT unnest(@first_cell_ids::int4[]) AS first_cell_id, unnest(@last_cell_ids::int4[]) AS last_cell_id) AS cell_range,
  LATERAL (
    SELECT weekly_owners.owner_id, weekly_owners.cell_id FROM weekly_owners
    WHERE week_key = @week_key AND scope = 'individual' AND cell_id BETWEEN cell_range.first_cell_id AND cell_range.last_cell_id
    -- This keeps one index scan a range even while the statistics do not know the new week.
    OFFSET 0
  ) AS cell
  GROUP BY cell.owner_id
) AS owned
CROSS JOIN LATERAL (
  SELECT id, display_name, color, is_visible FROM viewed_users WHERE id = owned.owner_id AND viewer_id = @viewer_id
  -- As a join, this would hash every user, which takes longer than looking up the owners of a map.
  OFFSET 0
) AS owner
ORDER BY owner.id;

-- name: ListOwningPacks :many
SELECT packs.id, packs.name, packs.color, owned.cell_ids
FROM (
  SELECT owner.owner_id, array_agg(owner.cell_id)::int4[] AS cell_ids FROM weekly_owners AS owner
  WHERE owner.week_key = @week_key AND owner.scope = 'pack' AND owner.cell_id = ANY(@cell_ids::int4[])
  GROUP BY owner.owner_id
) AS owned
JOIN packs ON packs.id = owned.owner_id
ORDER BY packs.id;

-- name: RankUsersInCell :many
SELECT users.id, users.display_name, users.color, total.traversal_count, users.is_visible
FROM cell_totals AS total JOIN viewed_users AS users ON users.id = total.owner_id AND users.viewer_id = @viewer_id
WHERE total.week_key = @week_key AND total.scope = 'individual' AND total.cell_id = @cell_id
ORDER BY total.traversal_count DESC, total.reached_at, total.owner_id LIMIT @row_count::int;

-- name: RankPacksInCell :many
SELECT packs.id, packs.name, packs.color, total.traversal_count
FROM cell_totals AS total JOIN packs ON packs.id = total.owner_id
WHERE total.week_key = @week_key AND total.scope = 'pack' AND total.cell_id = @cell_id
ORDER BY total.traversal_count DESC, total.reached_at, total.owner_id LIMIT @row_count::int;

-- name: FindCellTotal :one
SELECT coalesce(max(traversal_count), 0)::int FROM cell_totals
WHERE scope = $1 AND owner_id = $2 AND week_key = $3 AND cell_id = $4;

-- name: ListCellMargins :many
-- For each cell that an owner shares with a rival, the owner's total less that of the best rival.
SELECT own.cell_id, (own.traversal_count - rival.traversal_count)::int AS margin,
       ((rival.traversal_count, own.reached_at, own.owner_id) < (own.traversal_count, rival.reached_at, rival.owner_id))::boolean AS is_owned
FROM cell_totals AS own,
LATERAL (
  SELECT total.traversal_count, total.reached_at, total.owner_id FROM cell_totals AS total
  WHERE total.week_key = own.week_key AND total.scope = own.scope AND total.cell_id = own.cell_id AND total.owner_id <> own.owner_id
  ORDER BY total.traversal_count DESC, total.reached_at, total.owner_id LIMIT 1
) AS rival
WHERE own.scope = @scope AND own.owner_id = @owner_id AND own.week_key = @week_key
ORDER BY own.cell_id;
