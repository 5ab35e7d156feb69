-- name: FindMembership :one
SELECT * FROM pack_members WHERE pack_id = $1 AND user_id = $2;
