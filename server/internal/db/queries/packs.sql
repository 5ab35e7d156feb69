-- name: CreatePack :one
INSERT INTO packs (name, color, owner_id, invite_code, created_at) VALUES ($1, $2, $3, $4, $5) RETURNING id;

-- name: IsPackOwner :one
SELECT EXISTS (SELECT FROM packs WHERE id = @pack_id AND owner_id = @user_id);

-- name: LockPackRow :one
SELECT * FROM packs WHERE id = $1 FOR NO KEY UPDATE;

-- name: FindPackPreview :one
SELECT id, name, color,
       (SELECT count(*) FROM pack_members WHERE pack_id = packs.id)::int AS member_count,
       EXISTS (SELECT FROM pack_members WHERE pack_id = packs.id AND pack_members.user_id = @viewer_id) AS is_member
FROM packs WHERE invite_code = @invite_code;

-- name: ListPacksOfUser :many
SELECT sqlc.embed(packs),
       (viewer.disclosure_accepted_at IS NOT NULL)::boolean AS is_disclosure_accepted,
       (SELECT count(*) FROM pack_members WHERE pack_id = packs.id)::int AS member_count,
       coalesce(stats.explored_cell_count, 0)::int AS explored_cell_count
FROM pack_members AS viewer
JOIN packs ON packs.id = viewer.pack_id
LEFT JOIN owner_stats AS stats ON stats.scope = 'pack' AND stats.owner_id = packs.id
WHERE viewer.user_id = $1
ORDER BY viewer.joined_at, packs.id;

-- name: ListUserPackIDs :many
SELECT pack_id FROM pack_members WHERE user_id = $1 ORDER BY joined_at, pack_id;

-- name: UpdatePack :exec
UPDATE packs
SET name = coalesce(sqlc.narg(name), name),
    color = coalesce(sqlc.narg(color), color),
    invite_code = coalesce(sqlc.narg(invite_code), invite_code)
WHERE id = @id;

-- name: SetPackOwner :exec
UPDATE packs SET owner_id = $2 WHERE id = $1;

-- name: DeletePack :exec
DELETE FROM packs WHERE id = $1;

-- name: CreatePackMember :exec
INSERT INTO pack_members (pack_id, user_id, joined_at, home_city_id)
VALUES (@pack_id, @user_id, @joined_at, (SELECT home_city_id FROM users WHERE id = @user_id));

-- name: AcceptPackDisclosure :exec
UPDATE pack_members SET disclosure_accepted_at = @now::timestamptz
WHERE pack_id = @pack_id AND user_id = @user_id AND disclosure_accepted_at IS NULL;

-- name: DeletePackMember :execrows
DELETE FROM pack_members WHERE pack_id = $1 AND user_id = $2;

-- name: FindLongestStandingMemberID :one
SELECT user_id FROM pack_members WHERE pack_id = $1 ORDER BY joined_at, user_id LIMIT 1;

-- name: LockUsersOfPack :many
SELECT id FROM users WHERE id IN (SELECT user_id FROM pack_members WHERE pack_id = $1) ORDER BY id FOR NO KEY UPDATE;

-- name: ListPackMembers :many
WITH totals AS (
  SELECT user_id, sum(traversal_count) AS traversal_count
  FROM rides WHERE rides.pack_id = @pack_id::bigint AND week_key = @week_key AND is_ownership_eligible
  GROUP BY user_id
), page AS (
  SELECT member.user_id, coalesce(totals.traversal_count, 0)::int AS traversal_count
  FROM pack_members AS member LEFT JOIN totals ON totals.user_id = member.user_id
  WHERE member.pack_id = @pack_id::bigint
    AND (-coalesce(totals.traversal_count, 0), member.user_id) > (-sqlc.arg(after_traversal_count)::int, @after_user_id::bigint)
  ORDER BY 2 DESC, 1
  LIMIT @row_limit::int
)
SELECT users.id, users.display_name, users.color, page.traversal_count
FROM page JOIN users ON users.id = page.user_id
ORDER BY page.traversal_count DESC, users.id;
